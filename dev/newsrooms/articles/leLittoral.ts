import type { Article } from "../types";

export const LE_LITTORAL_ARTICLES: Article[] = [
  {
    slug: "reseau-electrique-commun",
    title:
      "Les États côtiers s’accordent sur un réseau électrique commun après deux ans de négociations",
    summary:
      "Cinq gouvernements relieront leurs réseaux d’ici à 2030, un accord qui devrait réduire de moitié les coupures dans les villes portuaires.",
    author: "Service énergie",
    ageMinutes: 80,
    image: {
      scene: "pylons",
      variant: 5,
      caption: "Des lignes à haute tension au-dessus de la route côtière.",
    },
    body: `Cinq gouvernements côtiers ont convenu de relier leurs réseaux d’électricité, mettant fin à deux ans de négociations qui ont failli échouer à deux reprises. Le traité, signé à Port Averin, engage Averin, Belmara, Costenza, Dovria et Esteval à créer un réseau électrique commun d’ici à 2030.

La première ligne transportera le surplus d’énergie hydroélectrique vers le nord d’ici à 2028, selon les responsables, et les autres liaisons suivront dans les deux ans. Les ports perdent aujourd’hui environ quatre-vingt-dix heures de courant par mois. Les gouvernements attendent du réseau qu’il réduise ces coupures de moitié.

Le coût sera partagé selon la population, les deux plus grands États payant un peu plus de la moitié des 4,2 milliards de couronnes. La Banque régionale de développement prêtera l’essentiel de l’argent sur trente ans.

« Pendant soixante ans, chacun de nous a gardé une bougie dans le tiroir en accusant la météo », a déclaré Amara Okonde, la ministre de l’énergie d’Averin, qui a présidé les négociations. « Désormais, quand un pays manquera de courant, quatre autres répondront. »

## Ce qui sera construit

Le plan prévoit 1 900 kilomètres de lignes à haute tension, onze postes électriques et un câble sous-marin à travers le golfe d’Esteval. Un centre de contrôle commun, à Belmara, équilibrera l’offre et la demande et pourra ordonner à toute centrale des cinq pays d’augmenter ou de réduire sa production.

La logique est saisonnière. Le barrage de Tessaly, en Dovria, déverse pendant cinq mois de l’année une eau qu’il ne peut pas utiliser, au moment même où les villes du nord brûlent du diesel importé. À la saison sèche, le flux s’inversera et les parcs éoliens au large de Costenza enverront de l’électricité vers le sud.

Les ingénieurs réclament une telle liaison depuis les années 1970. Trois tentatives ont échoué, chaque fois sur la question de savoir qui serait coupé le premier en cas de pénurie.

## Comment l’impasse a pris fin

Cette question a failli faire échouer aussi cette tentative. La Dovria a quitté la table au printemps dernier, et Esteval en septembre, lorsqu’un projet donnait la priorité au pays qui payait le plus. Le texte final répartit toute pénurie en proportion de la demande et protège partout les hôpitaux et les pompes à eau avant d’alimenter la moindre usine.

Selon les négociateurs, le compromis a été rédigé pendant une panne de courant. Les lumières de l’hôtel de la conférence se sont éteintes la dernière nuit, et les ministres ont terminé la clause à la lueur de leurs téléphones.

Chaque pays conserve sa propre compagnie et fixe ses propres prix pour les ménages. L’électricité échangée à travers une frontière sera vendue la veille, aux enchères, par le centre de contrôle.

## Et maintenant

Le traité doit être ratifié par les cinq parlements et entrera en vigueur lorsque le quatrième aura voté. Averin et Belmara devraient l’approuver en quelques semaines. Le vote le plus serré aura lieu en Dovria, où l’opposition estime que le pays vend son eau trop bon marché. Les géomètres commenceront à marquer le tracé de la première ligne en avril.`,
  },
  {
    slug: "petit-telescope",
    title: "Un petit télescope découvre de l’eau autour d’une étoile proche",
    summary: "Le résultat est venu d’un projet d’étudiants installé sur un toit.",
    author: "Service sciences",
    ageMinutes: 380,
    image: {
      scene: "telescope",
      variant: 6,
      caption: "Le télescope sur le toit du lycée technique de Varrow.",
    },
    body: `Trois étudiants ont détecté de la vapeur d’eau autour d’une jeune étoile proche avec un télescope de quarante centimètres installé sur le toit de leur école. Un grand observatoire a confirmé la découverte cette semaine.

L’étoile, Lyrae 418, se trouve à 62 années-lumière de la Terre et n’a que douze millions d’années. Elle est entourée d’un disque de poussière et de gaz dans lequel des planètes sont probablement en train de se former.

Mei Sandoval, Idris Vane et Karin Oyelaran, du Varrow Technical College, ont observé l’étoile pendant 140 nuits. Ils ont construit leur propre spectrographe, un instrument qui sépare la lumière en couleurs, avec des pièces d’un projecteur cassé. Tous les neuf jours, une bande étroite de lumière infrarouge devenait plus faible.

« Nous avons passé deux mois à chercher notre erreur », a déclaré Mei Sandoval. « Nous pensions que c’était la vapeur de la cuisine de l’école. »

Les astronomes de l’observatoire du mont Ishar ont tourné leur miroir de huit mètres vers l’étoile et ont trouvé le même signal. Ils pensent qu’un nuage de comètes glacées passe devant elle et s’évapore dans sa chaleur. Des comètes semblables ont peut-être apporté les océans à la jeune Terre.

Les grands télescopes sont trop demandés pour observer une seule étoile pendant des mois, a expliqué la professeure Helga Brandt, qui a dirigé la confirmation. Les petits instruments ont le temps.

Les étudiants seront les premiers auteurs de l’article scientifique. Ils ont déjà choisi six autres étoiles et demandé à l’école une porte qui ferme sur le toit.`,
  },
  {
    slug: "retour-des-huitres",
    title: "Les huîtres plates reviennent dans la baie de Kerlouan",
    summary:
      "Disparues depuis quarante ans, elles se reproduisent de nouveau sur un récif fait de coquilles de restaurants.",
    author: "Maëlle Toussaint",
    ageMinutes: 560,
    image: {
      scene: "lighthouse",
      variant: 2,
      caption: "Le récif s’étend au pied du phare de Kerlouan.",
    },
    body: `Il faut attendre les grandes marées pour le voir : un banc gris, long comme deux terrains de tennis, qui craque sous les bottes. Il y a quatre ans, il n’y avait ici que de la vase. Les plongeurs viennent d’y compter 180 000 jeunes huîtres plates, toutes nées sur place.

L’espèce avait disparu de la baie en 1986, emportée par un parasite et par un siècle de dragage. Ses larves passaient encore avec le courant, mais ne trouvaient plus rien de dur où se fixer.

L’idée est venue d’un écailler, Yann Le Goffic, fatigué de payer pour jeter ses coquilles. Trente-deux restaurants les mettent désormais de côté. Elles sèchent un an au soleil, puis des bénévoles les déposent au pied du phare, seau après seau.

« Une huître ne demande pas grand-chose, dit-il. Elle veut s’asseoir sur sa grand-mère. »

Chaque adulte filtre près de deux cents litres d’eau par jour. Autour du récif, on voit maintenant le fond à trois mètres, contre un seul auparavant. Les herbiers ont repoussé, et avec eux sont revenus les crevettes, les seiches et un couple d’hippocampes dont l’adresse est tenue secrète.

La pêche restera interdite pendant au moins dix ans. Les ostréiculteurs, d’abord méfiants, ont proposé de prêter leurs barges pour un second récif, trois fois plus grand, à l’entrée de l’anse voisine.

La prochaine collecte de coquilles aura lieu après les fêtes du port. Les organisateurs rappellent qu’ils n’acceptent ni les rondelles de citron ni les rince-doigts.`,
  },
  {
    slug: "cinema-rialto",
    title: "Le Rialto rouvre, racheté par ses 900 spectateurs",
    summary:
      "Fermé depuis six ans, le dernier cinéma du centre-ville appartient désormais à une coopérative.",
    author: "Bastien Diallo",
    ageMinutes: 890,
    body: `Le rideau rouge s’est coincé à mi-hauteur, et la salle a applaudi quand même. Après six ans de fermeture, le Rialto a projeté hier soir son premier film devant 340 personnes, dont la plupart en sont propriétaires.

Le bâtiment de 1932 devait devenir un parking. Une ancienne ouvreuse, Colette Marchand, 81 ans, a collé une affiche sur la grille pour proposer de l’acheter à plusieurs. Neuf cents habitants ont pris une part de cent couronnes, et les travaux ont occupé leurs dimanches pendant deux hivers.

En démontant le faux plafond, ils ont découvert une fresque de danseuses que personne n’avait vue depuis la guerre. Sous les fauteuils, ils ont trouvé onze boucles d’oreilles et une lettre de rupture.

La programmation sera votée chaque mois en assemblée. La première réunion a duré cinq heures et s’est conclue par un compromis : un western, une comédie musicale, deux dessins animés et un documentaire hongrois auquel un sociétaire tenait beaucoup.

« Chez soi, on peut tout regarder, reconnaît Mme Marchand. Mais on ne peut pas entendre trois cents personnes retenir leur souffle. »

La place coûtera cinq couronnes, et deux pour les enfants. Il faudra 28 000 entrées par an pour payer le projectionniste et le chauffage, soit un peu moins que lors de la dernière saison. Le mercredi matin sera réservé aux écoles.

Le rideau, lui, sera réparé lundi par le sociétaire numéro 412, qui est tapissier et qui avait prévenu tout le monde.`,
  },
];
