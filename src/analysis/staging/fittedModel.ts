// Written by `npm run fit` from 20 nights. Do not edit.
// Data: wrist movement with sleep-lab stages by Walch, Huang, Forger and Goldstein, Sleep 42(12), 2019.
// PhysioNet, doi:10.13026/hmhs-py35, under ODC-By 1.0, by way of trantonnq/ClassifySleepStages.
import {StagingModel} from './StagingModel'

export const FITTED_MODEL: StagingModel = {
  awake: {
    bias: -0.812,
    size: 0.218,
    sizeNearby: 6.878,
    sinceMovement: -0.699,
    untilMovement: -0.288,
    justInBed: 5.52
  },
  deep: {
    bias: -3.085,
    sinceMovement: 5.062,
    lateness: -4.519,
    cycleSine: -0.204,
    cycleCosine: -0.472
  },
  rem: {
    bias: -3.168,
    untilMovement: -1.046,
    sinceWaking: 0.159,
    lateness: 1.291,
    pastFirstHour: 2.076
  }
}
