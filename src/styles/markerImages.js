import disputed from '../../assets/markers/disputed.png'
import disputedKill from '../../assets/markers/disputedKill.png'
import kill from '../../assets/markers/kill.png'
import unverified from '../../assets/markers/unverified.png'
import verified from '../../assets/markers/verified.png'

export const MARKER_IMAGES = { unverified, verified, kill, disputed, disputedKill }
