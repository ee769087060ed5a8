import { contactOf } from './contact.js'

export const termsOfUse = operator => ({
  title: 'Vilkår for brug',
  sections: [
    {
      title: 'Det må du ikke sende',
      text: [
        'Alle kan se dine fotos og noter. De må ikke:',
        '• vise eller nævne en person, fx med navn, adresse, ansigt eller nummerplade',
        '• true, chikanere eller håne nogen, eller opfordre til vold mod mennesker eller dyr',
        '• være seksuelle, hadefulde, ulovlige eller reklame',
        '• være opdigtede, eller være andres fotos, som du ikke har lov til at dele.'
      ].join('\n\n')
    },
    {
      title: 'Hvis vilkårene brydes',
      text: 'Stødende indhold og misbrug tolereres ikke. Vi kan uden varsel fjerne en rapport, dens foto eller dens noter og blokere den, der sendte den. Det samme gælder misbrug af spørgsmålstegn.'
    },
    {
      title: 'Sådan siger du til',
      text: `Sæt spørgsmålstegn ved rapporten på kortet, og vælg, at den er stødende. Du kan også skrive til ${contactOf(operator)} med rapportens reference, også hvis du er uenig i en afgørelse.`
    },
    {
      title: 'Dit indhold',
      text: 'Du giver os lov til at vise og opbevare din rapport, som privatlivspolitikken beskriver. Rapporterne er ikke kontrolleret af en myndighed, og et tomt kort betyder ikke, at der ikke er ulve.'
    }
  ]
})
