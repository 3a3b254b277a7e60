// Written by `npm run fit` from 20 nights. Do not edit.
// Data: wrist movement with sleep-lab stages by Walch, Huang, Forger and Goldstein, Sleep 42(12), 2019.
// PhysioNet, doi:10.13026/hmhs-py35, under ODC-By 1.0, by way of trantonnq/ClassifySleepStages.
import {StagingModel} from './StagingModel'

export const FITTED_MODEL: StagingModel = {
  awake: {
    bias: -0.837,
    size: 0.507,
    movingNearby: 4.514,
    stillBefore: -0.663,
    stillAfter: -0.248,
    lateness: -0.547,
    settling: 5.071
  },
  deep: {
    bias: -2.912,
    movingNearby: -0.394,
    stillBefore: 5.068,
    stillAfter: -0.118,
    lateness: -4.688,
    pressure: -0.017,
    pastFirstHour: 0.122,
    cycleSine: -0.194,
    cycleCosine: -0.508
  },
  rem: {
    bias: -2.478,
    movingNearby: 0.023,
    stillBefore: 0.201,
    stillAfter: -1.029,
    lateness: 0.817,
    pressure: -0.904,
    pastFirstHour: 1.749,
    cycleSine: -0.027,
    cycleCosine: 0.152
  }
}
