import pLimit from 'p-limit'
import { shallowEqual } from 'react-redux'

import { archiveLogbook, deleteDemoLogbook, openLogbook } from '../logbook'
import { openReference } from '../reference'
import { selectHome, selectIsDemo } from '../store/settings'
import { clearTraffic } from '../store/traffic'
import { observeDevice } from './observeDevice'
import { openServices } from './openServices'

const CLOSED_SERVICES = { reference: null, pipeline: null, logbook: null, logbookProblem: null }

/**
 * The services are opened again when one of these values changes. Demo traffic is built around
 * Home.
 */
function selectMode(state) {
  const isDemo = selectIsDemo(state)
  return { isDemo, demoHome: isDemo ? selectHome(state) : null }
}

async function loadReference(database) {
  // Without a readable bundled file the app still tracks and logs, with fewer registrations.
  const connection = await database.openReference().catch(() => null)
  const reference = await openReference(connection).catch(() => openReference(null))
  return { reference, connection }
}

/** Owns the pipeline and the logbook of the current mode, and synchronises them with the store. */
export function createSession({ platform, store, persistor, i18n }) {
  const { clock, database } = platform
  const runExclusively = pLimit(1)
  const listeners = new Set()
  let services = CLOSED_SERVICES
  let mode = null
  let referencePromise = null
  let unsubscribers = []

  function publishServices(nextServices) {
    services = nextServices
    listeners.forEach((listener) => listener())
  }

  // The logbook stays open, so that the user can still read and export its undamaged part.
  function reportCorruption() {
    if (services.logbook) publishServices({ ...services, logbookProblem: 'corrupt' })
  }

  async function closeCurrentServices() {
    const closingServices = services
    publishServices(CLOSED_SERVICES)
    await closingServices.close?.()
    store.dispatch(clearTraffic())
  }

  async function openCurrentServices() {
    const openedMode = mode
    const { reference: bundledReference } = await referencePromise
    const isCurrent = () => shallowEqual(openedMode, selectMode(store.getState()))
    publishServices(
      await openServices({
        platform,
        store,
        persistor,
        i18n,
        bundledReference,
        isCurrent,
        onCorruption: reportCorruption,
        ...openedMode
      })
    )
  }

  /** Resolves to the result of `operation`, which runs while no logbook file is open. */
  function runWhileClosed(operation) {
    return runExclusively(async () => {
      await closeCurrentServices()
      try {
        return await operation?.()
      } finally {
        await openCurrentServices()
      }
    })
  }

  function handleStoreChange() {
    const nextMode = selectMode(store.getState())
    if (shallowEqual(mode, nextMode)) return
    mode = nextMode
    runWhileClosed()
  }

  return {
    runWhileClosed,
    getServices: () => services,

    /** Resolves to the bundled lookup, also while the services are still opening. */
    getReference: async () => (await referencePromise).reference,

    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },

    start() {
      mode = null
      referencePromise = loadReference(database)
      unsubscribers = [
        observeDevice({ platform, store, persistor }),
        store.subscribe(handleStoreChange)
      ]
      handleStoreChange()
    },

    stop() {
      const closingReferencePromise = referencePromise
      unsubscribers.forEach((unsubscribe) => unsubscribe())
      return runExclusively(async () => {
        await closeCurrentServices()
        await (await closingReferencePromise).connection?.close()
      })
    },

    /**
     * Renames a logbook that cannot be opened and starts a new one. Resolves to its new file name.
     */
    archiveLogbook: () =>
      runWhileClosed(() => archiveLogbook({ database, clock, demo: mode.isDemo })),

    /**
     * Resolves to `read(logbook)` for the real logbook, also in demo mode. Rejects when it cannot
     * be opened.
     */
    readRealLogbook: (read) =>
      runExclusively(async () => {
        if (services.logbook && !services.isDemo) return read(services.logbook)
        const { kind, logbook } = await openLogbook({ database, clock, demo: false })
        if (!logbook) throw new Error(`openLogbook returned ${kind}`)
        return read(logbook).finally(() => logbook.close())
      }),

    /** Call after turning demo mode off. */
    deleteDemoRecords: () => runExclusively(() => deleteDemoLogbook(database))
  }
}
