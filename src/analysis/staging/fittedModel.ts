// Written by `npm run fit` from 20 nights. Do not edit.
// Data: wrist movement with sleep-lab stages by Walch, Huang, Forger and Goldstein, Sleep 42(12), 2019.
// PhysioNet, doi:10.13026/hmhs-py35, under ODC-By 1.0, by way of trantonnq/ClassifySleepStages.
import {StagingModel} from './StagingModel'

export const FITTED_MODEL: StagingModel = {
  awake: {
    bias: -0.878,
    size: 0.226,
    sizeNearby: 6.712,
    sinceMovement: -0.696,
    untilMovement: -0.273,
    justInBed: 5.555
  },
  deep: {
    bias: -3.16,
    sinceMovement: 5.176,
    lateness: -4.538,
    cycleSine: -0.2,
    cycleCosine: -0.49
  },
  rem: {
    bias: -3.169,
    untilMovement: -1.029,
    sinceWaking: 0.177,
    lateness: 1.302,
    pastFirstHour: 2.04,
    cycleCosine: 0.135
  }
}
