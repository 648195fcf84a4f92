import { useEffect, useRef, useState } from 'react'

import { DEVICE_SIZES } from '../device/deviceSizes'

const MARGIN_PX = 56

/** The app page at the size of the simulated device, scaled down to fit the browser window. */
export function DeviceFrame({ state }) {
  const { width, height } = DEVICE_SIZES[state.size]
  const containerRef = useRef(null)
  const [scale, setScale] = useState(1)

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) => {
      const horizontalScale = contentRect.width / (width + MARGIN_PX)
      setScale(Math.min(1, horizontalScale, contentRect.height / (height + MARGIN_PX)))
    })
    observer.observe(containerRef.current)
    return () => observer.disconnect()
  }, [width, height])

  return (
    <main ref={containerRef}>
      <div className={`device ${state.posture}`} style={{ width, height, scale }}>
        {/* The app reads the system and the font scale at launch, so a change restarts it. */}
        <iframe key={`${state.os}:${state.fontScale}`} title="App" src="/app.html" />
        {!state.isActive && <p className="background-cover">The app is in the background.</p>}
      </div>
    </main>
  )
}
