export default {
  empty:
    'Rien à résumer pour l’instant. Les graphiques apparaissent dès que des envois correspondent à ces filtres.',
  splitBy: 'Ventiler',
  noSplit: 'Ne pas ventiler',
  print: 'Imprimer',
  download: 'Télécharger la synthèse',
  fact: '%{label} : %{value}',
  bar: '%{name} : %{value} (%{share})',
  more: 'Afficher la suite (%{number})',
  range: 'Étendue',
  perRow: 'Compté une fois par ligne',
  several: 'Plusieurs réponses possibles',
};
