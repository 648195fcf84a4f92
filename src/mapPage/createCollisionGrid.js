const CELL_SIZE_PX = 4

/** Records which parts of the screen are taken. A box is `{ left, top, right, bottom }`. */
export function createCollisionGrid({ width, height }) {
  const columnCount = Math.floor(width / CELL_SIZE_PX) + 1
  const rowCount = Math.floor(height / CELL_SIZE_PX) + 1
  const cells = new Uint8Array(columnCount * rowCount)

  function toColumn(x) {
    return Math.max(0, Math.min(columnCount - 1, Math.floor(x / CELL_SIZE_PX)))
  }

  function toRow(y) {
    return Math.max(0, Math.min(rowCount - 1, Math.floor(y / CELL_SIZE_PX)))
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
