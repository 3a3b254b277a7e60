import {createContext, useContext} from 'react'

export const TEXT_SCALE_FACTORS = {large: 1, xlarge: 1.2}

export const TextScaleContext = createContext(TEXT_SCALE_FACTORS.large)

export const useTextScale = (): number => useContext(TextScaleContext)
