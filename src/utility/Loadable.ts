export type Loadable<Value> = {retry: () => void} & (
  {status: 'loading' | 'failed'; value?: undefined} | {status: 'ready'; value: Value}
)
