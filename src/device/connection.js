import NetInfo from '@react-native-community/netinfo'

// By default the library checks reachability by calling a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false })

// An unknown state counts as online, so that a request gets its chance.
export function watchConnection(listener) {
  let lastType
  return NetInfo.addEventListener(({ isConnected, type }) => {
    // Leaving Wi-Fi for mobile data leaves requests hanging, as any other loss of the network does.
    if (lastType && type !== lastType) listener(false)
    lastType = type
    listener(isConnected !== false)
  })
}
