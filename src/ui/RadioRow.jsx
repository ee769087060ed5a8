import { Icon } from './Icon'
import { ListRow } from './ListRow'

// One answer among several. Put them in a View with the role "radiogroup".
export function RadioRow({ title, description, isChosen, onPress }) {
  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isChosen}
      accessibilityHint={description}
      leading={<Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} color="primary" />}
      title={title}
      description={description}
      trailingIcon={null}
      onPress={onPress}
    />
  )
}
