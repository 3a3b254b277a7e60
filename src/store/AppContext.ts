import {createContext, useContext} from 'react'

import {ExtractState, useStore} from 'zustand'

import {Services} from '@service/Services'

import {AppDependencies, Stores} from './createStores'

type StateOf<Name extends keyof Stores> = ExtractState<Stores[Name]>

export const AppContext = createContext<AppDependencies | null>(null)

export const useAppContext = (): AppDependencies => {
  const context = useContext(AppContext)

  if (!context) throw new Error('AppContext has no provider')

  return context
}

export const useServices = (): Services => useAppContext().services

/** Subscribes to the value that `select` returns from the store `name`. */
export const useStoreValue = <Name extends keyof Stores, Value>(
  name: Name,
  select: (state: StateOf<Name>) => Value
): Value => useStore(useAppContext().stores[name], select)

export const useActions = <Name extends keyof Stores>(name: Name): StateOf<Name>['actions'] =>
  useAppContext().stores[name].getState().actions
