import { AppText, Section } from '../../ui'

export function LegalSections({ sections }) {
  return sections.map(({ title, text }) => (
    <Section key={title} title={title}>
      {text.split('\n\n').map(paragraph => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
    </Section>
  ))
}
