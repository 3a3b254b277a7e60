import {addDamper} from './addDamper'
import {createStringInstrument} from './createStringInstrument'

const PIANO = {excitationPoint: 1 / 8, inharmonicity: 0.0007, decaySec: 2.2, aftersoundGain: 0.45}

export const harp = createStringInstrument({
  excitationPoint: 0.36,
  rolloff: 1.7,
  inharmonicity: 0.00005,
  decaySec: 1.9,
  aftersoundGain: 0.25,
  transientGain: 0.03
})

export const softPiano = addDamper(
  createStringInstrument({...PIANO, decaySec: 3.4, rolloff: 2.3, transientGain: 0.07}),
  0.9
)

export const brightPiano = addDamper(createStringInstrument({...PIANO, rolloff: 1.75, transientGain: 0.16}), 0.12)

export const guitar = addDamper(
  createStringInstrument({
    excitationPoint: 0.18,
    rolloff: 1.5,
    inharmonicity: 0.00003,
    decaySec: 1.5,
    aftersoundGain: 0.35,
    transientGain: 0.14
  }),
  0.5
)

export const synthPluck = addDamper(
  createStringInstrument({
    excitationPoint: 0.5,
    rolloff: 1,
    inharmonicity: 0,
    decaySec: 0.5,
    aftersoundGain: 0.3,
    transientGain: 0
  }),
  0.1
)
