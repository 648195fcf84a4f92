/** Where the mock receivers and the simulated device are: under the approach to Los Angeles. */
export const RECEIVER_POSITION = { lat: 33.9617, lon: -118.3531 }
export const RECEIVER_SITE = { ...RECEIVER_POSITION, elevationFt: 120 }
