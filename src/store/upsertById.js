/** Replaces the record of the draft array `records` that has `record.id`, or appends `record`. */
export function upsertById(records, record) {
  const index = records.findIndex(({ id }) => id === record.id)
  if (index === -1) records.push(record)
  else records[index] = record
}
