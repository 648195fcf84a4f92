import { clampValue } from '../tools/math'

const CELL_SIZE_PX = 4

/** Records which parts of the screen are taken. A box is `{ left, top, right, bottom }`. */
export function createCollisionGrid({ width, height }) {
  const columnCount = Math.floor(width / CELL_SIZE_PX) + 1
  const rowCount = Math.floor(height / CELL_SIZE_PX) + 1
  const cells = new Uint8Array(columnCount * rowCount)

  function toColumn(x) {
    return clampValue(Math.floor(x / CELL_SIZE_PX), 0, columnCount - 1)
  }

  function toRow(y) {
    return clampValue(Math.floor(y / CELL_SIZE_PX), 0, rowCount - 1)
  }

  function reserve({ left, top, right, bottom }) {
    if (right < 0 || bottom < 0 || left > width || top > height) return
    const firstColumn = toColumn(left)
    const lastColumn = toColumn(right)
    for (let row = toRow(top), lastRow = toRow(bottom); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        cells[row * columnCount + column] = 1
      }
    }
  }

  /** A box that is not entirely on the screen is never free. */
  function isFree({ left, top, right, bottom }) {
    if (left < 0 || top < 0 || right > width || bottom > height) return false
    const firstColumn = toColumn(left)
    const lastColumn = toColumn(right)
    for (let row = toRow(top), lastRow = toRow(bottom); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        if (cells[row * columnCount + column] === 1) return false
      }
    }
    return true
  }

  return { reserve, isFree }
}

export function createCenteredBox({ x, y }, width, height = width) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 }
}
