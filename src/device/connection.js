import NetInfo from '@react-native-community/netinfo'

// Left on, the library's probe calls a Google host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false })

// An unknown state counts as online, so that a request gets its chance.
export const watchConnection = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
