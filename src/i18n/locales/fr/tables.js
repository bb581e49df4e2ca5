export default {
  eachLine: 'Une ligne par',
  record: 'Envoi',
  row: 'Entrée de « %{title} »',
};
