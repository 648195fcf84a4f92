// Inclusive address ranges. They are narrower than the blocks that states reserve, because those
// also contain airliners.
const MILITARY_RANGES = [
  [0x0a4000, 0x0a4fff], // Algeria
  [0x0ac700, 0x0ac8ff], // Colombia
  [0x33fc00, 0x33ffff], // Italy
  [0x353000, 0x3596ff], // Spain
  [0x3aaa00, 0x3aabff], // France
  [0x3b7500, 0x3b78ff], // France
  [0x3b9b00, 0x3b9bff], // France
  [0x3ea000, 0x3eb5ff], // Germany
  [0x3f4000, 0x3fbfff], // Germany
  [0x43c000, 0x43cfff], // United Kingdom
  [0x447d00, 0x447dff], // Austria
  [0x44f000, 0x44f8ff], // Belgium
  [0x45f400, 0x45f4ff], // Denmark
  [0x467c00, 0x4683ff], // Finland and Greece
  [0x477f00, 0x477fff], // Hungary
  [0x478100, 0x4781ff], // Norway
  [0x480400, 0x4831ff], // Netherlands
  [0x48d800, 0x48daff], // Poland
  [0x497c00, 0x497cff], // Portugal
  [0x498400, 0x49847f], // Czechia
  [0x4a3500, 0x4a35ff], // Romania
  [0x4b7f00, 0x4b7fff], // Switzerland
  [0x4b8200, 0x4b82ff], // Türkiye
  [0x710258, 0x71028f], // Saudi Arabia
  [0x71f000, 0x71feff], // South Korea
  [0x738a00, 0x738bff], // Israel
  [0x743300, 0x7436ff], // Jordan
  [0x7a1000, 0x7a49ff], // China
  [0x7cf800, 0x7cfaff], // Australia
  [0x800200, 0x8002ff], // India
  [0x800e00, 0x800eff], // India
  [0x87c000, 0x87cdff], // Japan
  [0x881b00, 0x881cff], // Thailand
  [0x896c00, 0x896dff], // United Arab Emirates
  [0xadf7c8, 0xafffff], // United States
  [0xc20000, 0xc3ffff], // Canada
  [0xc87f00, 0xc87fff] // New Zealand
]

export function isMilitaryAddress(address) {
  return MILITARY_RANGES.some(([first, last]) => address >= first && address <= last)
}
