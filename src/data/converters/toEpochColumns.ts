import {Epoch, EpochColumns, EpochSeries} from '../models/Epoch'

/** Packs rows into columns of length `epochCount`. An index with no row is null. */
export const toEpochColumns = (epochs: Epoch[], epochCount: number): EpochColumns => {
  const inRange = epochs.filter(({index}) => index < epochCount)
  const hasSoundData = inRange.some(({snores}) => snores !== null)

  const buildColumn = (field: keyof EpochColumns): EpochSeries => {
    const values: EpochSeries = new Array(epochCount).fill(null)

    for (const epoch of inRange) values[epoch.index] = epoch[field]

    return values
  }

  return {
    activity: buildColumn('activity'),
    soundDb: hasSoundData ? buildColumn('soundDb') : [],
    snores: hasSoundData ? buildColumn('snores') : []
  }
}
