import { screen } from '@testing-library/react-native'

import { renderApp } from '../../../dev/testing/renderApp'
import { pressButtons, pressByRole, readStoredSlice } from '../../../dev/testing/screenActions'

async function acceptAndPress(buttonName) {
  const app = await renderApp()
  await pressByRole(app, 'checkbox', 'I understand')
  await pressButtons(app, buttonName)
  return app
}

test.each(['Find receiver', 'Enter address', 'Try demo', 'Set up later'])(
  '"%s" needs the disclaimer to be acknowledged',
  async (buttonName) => {
    const app = await renderApp()

    await pressButtons(app, buttonName)

    expect(screen.getByRole('alert')).toHaveTextContent('Tick this box to continue.')
  }
)

test('"Enter address" opens the receiver form', async () => {
  await acceptAndPress('Enter address')

  expect(screen.getByLabelText('Host or IP address')).toBeOnTheScreen()
})

test('Welcome does not return after "Set up later"', async () => {
  const app = await acceptAndPress('Set up later')

  await app.restart()

  expect(screen.queryByRole('checkbox', { name: 'I understand' })).toBeNull()
})

test('"Try demo" does not store the sample location as Home', async () => {
  const app = await acceptAndPress('Try demo')

  expect(await readStoredSlice(app, 'settings')).toMatchObject({ demo: true, home: null })
})

test('"Locate me" sets Home and shows the elevation of the nearest airport', async () => {
  const app = await renderApp({ device: { position: { lat: 39.85, lon: -104.67 } } })

  await pressButtons(app, 'Locate me')

  expect(screen.getByText('39.8500° N, 104.6700° W')).toBeOnTheScreen()
  expect(screen.getByText('Elevation 5,431 ft')).toBeOnTheScreen()
})

test('a denied location still offers the pin', async () => {
  const app = await renderApp({ device: { locationPermission: 'denied' } })

  await pressButtons(app, 'Locate me')

  expect(screen.getByRole('alert')).toHaveTextContent('Location access is off')
  expect(screen.getByRole('button', { name: 'Drop pin' })).toBeOnTheScreen()
})
