import NetInfo from '@react-native-community/netinfo'

// By default the library checks reachability by calling a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false })

// An unknown state counts as online, so that a request gets its chance.
export const watchConnection = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
