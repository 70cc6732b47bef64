import type { TermsByCategory } from '../termsByCategory';

/** A word that English spells alike needs no entry. */
export const FRENCH_KEYWORDS: TermsByCategory = {
  food: `repas, déjeuner, resto, restauration, brasserie, boulangerie, pâtisserie, crêperie, rôtisserie, traiteur, salon de thé`,
  groceries: `supermarché, hypermarché, marché, épicerie, alimentation, boucherie, poissonnerie, légumes, lait, hanout`,
  transport: `péage, autoroute, tramway, gare, stationnement, louage, lavage auto, vidange`,
  fuel: `carburant, essence, gasoil, gazole, station service`,
  shopping: `vêtements, chaussures, prêt à porter, bijouterie, électroménager, meubles, quincaillerie, droguerie`,
  bills: `électricité, eau, gaz, forfait, assurance, téléphone`,
  housing: `loyer, syndic, immobilier, immobilière, plombier`,
  health: `santé, pharmacie, parapharmacie, phie, médicament, médecin, docteur, dentiste, dentaire, clinique, hôpital, laboratoire, optique`,
  education: `école, lycée, université, scolarité, crèche, librairie, papeterie`,
  entertainment: `loisirs, spectacle, jeux, musée`,
  travel: `voyage, avion, auberge`,
  personal: `coiffeur, coiffeuse, coiffure, beauté, parfumerie, hammam, pressing`,
  gifts: `cadeau, cadeaux, fleuriste, fleurs`,
  fees: `agios, frais bancaires, tenue de compte, amende`,
  salary: `salaire, paie, retraite`,
};
