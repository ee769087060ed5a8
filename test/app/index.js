export * from './app'
export * from './form'
export * from './map'
