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
      `En rapport indeholder type, tidspunkt, antal, din præcise position og eventuelle noter. Vælger du et foto, sendes det formindsket og uden metadata, og dets sted og tid sendes ved siden af. Serveren bruger dem kun til at se, om fotoet er taget højst ${MATCH_METRES / 1000}\u00a0km og ${MATCH_HOURS} timer fra rapporten, og kasserer dem derefter sammen med din præcise position.`,
      'Vælger du stedet på kortet eller bruger fotoets sted, sendes kun det sted, afrundet, og ikke din egen position. Knappen "Nær mig" sender ikke din position til serveren, og kun kortets omtrentlige udsnit gemmes.',
      'Det er frivilligt at indberette, men du kan ikke gøre det uden at give appen adgang til din position.'
    ),
    section(
      'Det gemmes, og det kan alle se',
      `Positionen afrundes til ${GRID_METRES}\u00a0m, før den gemmes. En aflivning flyttes desuden tilfældigt op til ${KILL_OFFSET_METRES / 1000}\u00a0km. Alle kan se den position sammen med type, tidspunkt, antal, status, foto, noter og om stedet er valgt i hånden, og alle kan tage en kopi. Foto og noter kan afsløre, hvem du er.`,
      'Hvornår du sendte rapporten, gemmes, men vises ikke for sig. Ændrer du ikke rapportens tidspunkt, er det dog det minut, hvor du startede rapporten, og så viser det, hvornår du sendte den. Den, der holder øje med kortet, kan også se, hvornår en rapport dukker op.'
    ),
    section(
      'Så længe gemmer vi data',
      `En rapport vises på kortet i op til ${DAYS_ON_MAP} dage. Derefter opbevares den til videnskabelig analyse og slettes helt efter ${DAYS_KEPT} dage. Udtræk, som kan deles med forskere og forskningsdatabaser, indeholder hverken noter eller fotos.`,
      `Med koden kan du slette rapporten straks og når som helst. Er der gættet på for mange koder, kan du komme til at vente, men normalt ikke i den app, der sendte rapporten. En sikkerhedskopi kan indeholde den i op til en time længere. I ${DAYS_KEPT} dage beholder vi et mærke med datoen og uden indhold, så en slettet rapport ikke kommer igen fra en sikkerhedskopi.`
    ),
    section(
      'Beskyttelse mod misbrug',
      `Appen laver en tilfældig nøgle, som intet siger om dig eller telefonen, og sender den med, når den kontakter serveren. Serveren gemmer kun et uigenkendeligt aftryk af nøglen, og ikke når du blot ser på kortet. Aftrykket knytter dine observationer og spørgsmålstegn sammen i ${DAYS_ON_MAP} dage, så vi kan begrænse og blokere misbrug. Fra en aflivning fjernes det efter ${KILL_SOURCE_HOURS} timer, og så er den ikke længere knyttet til dine andre rapporter på serveren. Hver rapport har desuden sit eget mærke, som kun din app kan genkende, så du kan slette den uden ventetid. Aftrykket slettes efter ${DAYS_ON_MAP} dage uden aktivitet, men en blokering består.`,
      'Tre spørgsmålstegn gør automatisk en rapport omstridt. Kun et menneske kan fjerne en andens rapport eller blokere nogen. Afgørelser gemmes uden indhold, højst så længe rapporten ville være gemt.'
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
      `Appen gemmer nøglen, dine koder, dine spørgsmålstegn, de rapporter, du har skjult, hvilke der er nye siden dit sidste besøg, dit valg af filtre, kortets udsnit inden for nogle kilometer, at du har accepteret vilkårene, og de senest hentede rapporter og fotos. En kode forsvinder af sig selv efter ${DAYS_KEPT} dage, og du kan fjerne den før med "Glem koden".`,
      `En kladde indeholder type, tidspunkt, antal, noter og enten din position eller det sted, du har valgt, afrundet til ${GRID_METRES}\u00a0m. Vælger du et andet sted, indeholder den ikke din position. Den formindskede kopi af et valgt foto slettes, når du har sendt eller kasseret rapporten, og senest ved næste start.`,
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
