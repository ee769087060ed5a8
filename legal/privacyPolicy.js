import { GRID_METRES, KILL_OFFSET_METRES } from '../rules/blur.js'
import { DAYS_KEPT, DAYS_ON_MAP, KILL_SOURCE_HOURS } from '../rules/limits.js'
import { MATCH_HOURS, MATCH_METRES } from '../rules/photoMatch.js'

import { contactOf } from './contact.js'

const section = (title, ...paragraphs) => ({ title, text: paragraphs.join('\n\n') })

export const privacyPolicy = operator => ({
  title: 'Privatlivspolitik',
  sections: [
    section(
      'Kort fortalt',
      'Du har ingen konto. Vi indsamler hverken navn, telefonnummer eller enheds-id, viser ingen reklamer og fører ingen statistik over din brug. Din præcise position gemmes aldrig.'
    ),
    section(
      'Det sender du',
      `En rapport indeholder type, tidspunkt, antal, sted og eventuelle noter. Et foto sendes uden metadata og uden det, du har beskåret eller dækket over. Svarer du "Her, hvor jeg står", sendes også din præcise position og fotoets sted og tid. Serveren bruger dem kun til at se, om fotoet er taget højst ${MATCH_METRES / 1000}\u00a0km og ${MATCH_HOURS} timer fra rapporten, og kasserer dem derefter.`,
      'Vælger du et andet sted, sendes kun det, afrundet. Har du brugt "Nær mig", finder appen også ved senere besøg din position for at vise afstande. Den sendes ikke.',
      'Det er frivilligt at indberette, men du kan ikke gøre det uden at give appen adgang til din position.'
    ),
    section(
      'Det gemmes, og det kan alle se',
      `Positionen afrundes til ${GRID_METRES}\u00a0m, før den gemmes. En aflivning flyttes desuden tilfældigt op til ${KILL_OFFSET_METRES / 1000}\u00a0km. Alle kan se den position sammen med type, tidspunkt, antal, status, foto, noter og om stedet er valgt i hånden, og alle kan tage en kopi. Foto og noter kan afsløre, hvem du er.`,
      'Hvornår du sendte rapporten, gemmes, men vises ikke. Det kan dog ses af rapportens tidspunkt, hvis du ikke ændrer det, og af den, der holder øje med kortet.'
    ),
    section(
      'Så længe gemmer vi data',
      `En rapport vises på kortet i op til ${DAYS_ON_MAP} dage. Derefter opbevares den til videnskabelig analyse og slettes helt efter ${DAYS_KEPT} dage. Udtræk, som kan deles med forskere og forskningsdatabaser, indeholder hverken noter eller fotos.`,
      `Med koden kan du slette rapporten straks og når som helst. Er der gættet på for mange koder, kan du komme til at vente. Rapporten er ude af sikkerhedskopien få minutter senere. Må vi gendanne den, går højst det seneste minuts rapporter og sletninger tabt. I ${DAYS_KEPT} dage husker vi, uden indhold, at rapporten blev slettet, og datoen.`
    ),
    section(
      'Beskyttelse mod misbrug',
      `Appen laver en tilfældig nøgle, som intet siger om dig eller telefonen, og sender den med, når den kontakter serveren. Serveren gemmer kun et uigenkendeligt aftryk af nøglen, og ikke når du blot ser på kortet. Aftrykket knytter dine observationer og spørgsmålstegn sammen i ${DAYS_ON_MAP} dage, så vi kan begrænse og blokere misbrug. Fra en aflivning fjernes det efter ${KILL_SOURCE_HOURS} timer, og så er den ikke længere knyttet til dine andre rapporter på serveren. Hver rapport har desuden sit eget aftryk, som kun passer til din app, så du kan slette den uden ventetid. Nøglens aftryk slettes efter ${DAYS_ON_MAP} dage uden aktivitet, men en blokering består.`,
      'Tre spørgsmålstegn gør automatisk en rapport omstridt. Meldes den som stødende, dækkes noter og foto automatisk, til den er vurderet. Kun et menneske kan fjerne en andens rapport eller blokere nogen. Afgørelser gemmes uden indhold, højst så længe rapporten ville være gemt.'
    ),
    section(
      'Din IP-adresse',
      'Serveren ser din IP-adresse og holder den kortvarigt i hukommelsen for at begrænse misbrug. Den skrives ikke i database eller log.'
    ),
    section(
      'Google Maps og overførsel til USA',
      'På telefonen leveres kortet af Google. Google ser din IP-adresse og hvilket område du ser på, også når du bruger "Nær mig", vælger et sted eller ser din egen rapport. Googles kort indsamler desuden egne id\'er for telefonen samt brugs- og fejldata; dem har vi ikke adgang til. Appen sender hverken din GPS-position eller dine rapporter til Google.',
      'Google er selv ansvarlig for de oplysninger og kan overføre dem til USA. Grundlaget er EU-Kommissionens afgørelse om EU-U.S. Data Privacy Framework (databeskyttelsesforordningens artikel 45). Se policies.google.com/privacy. I en browser bruger kortet ikke Google.'
    ),
    section(
      'På din telefon',
      `Appen gemmer nøglen, dine koder og kvitteringer, dine spørgsmålstegn, ubekræftede afsendelser og sletninger, hvilke rapporter du har set eller skjult, kortets indstillinger og omtrentlige udsnit, din accept af vilkårene, urets afvigelse og de senest hentede rapporter og fotos. En kode forsvinder efter ${DAYS_KEPT} dage. "Glem koden" fjerner den straks, sammen med sporene af, at du sendte rapporten.`,
      `En kladde indeholder det, formularen viser, også fotoet og dets sted og tid, til du sender eller kasserer den. Steder afrundes til ${GRID_METRES}\u00a0m.`,
      'Intet af det kommer med i telefonens sikkerhedskopi, og det forsvinder, hvis du sletter appen. Den, der kan låse din telefon op, kan se dine koder og kladder.'
    ),
    section(
      'Formål og retsgrundlag',
      'Vi behandler oplysningerne for at vise offentligheden, hvor der er ulve, for at bidrage til forskning og for at beskytte tjenesten mod misbrug. Retsgrundlaget er vores og offentlighedens legitime interesse i de formål (databeskyttelsesforordningens artikel 6, stk. 1, litra f).'
    ),
    section(
      'Dine rettigheder',
      `Du har ret til indsigt, berigtigelse, sletning og begrænsning, til at gøre indsigelse mod behandlingen og, hvor det er relevant, til dataportabilitet. Skriv til ${contactOf(operator)}. Vi ved ikke, hvem du er, så du skal oplyse rapportens kode eller reference. Er du nævnt eller vist i en andens rapport, er referencen nok.`,
      'Du kan klage til Datatilsynet, datatilsynet.dk.'
    ),
    section(
      'Dataansvarlig',
      [operator.name, operator.contact].filter(Boolean).join('\n') ||
        'Denne udgave oplyser ikke, hvem der driver serveren.'
    )
  ]
})
