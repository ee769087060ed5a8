import { AppText } from './AppText'

export function Hint(textProps) {
  return <AppText variant="small" color="onSurfaceVariant" {...textProps} />
}
