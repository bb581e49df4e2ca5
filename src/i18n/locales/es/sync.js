export default {
  title: 'Sincronización',
  statusIs: 'Sincronización: %{status}',
  state: {
    signIn: {
      one: 'Inicie sesión para enviar 1 elemento',
      other: 'Inicie sesión para enviar %{count} elementos',
    },
    offline: {
      one: 'Sin conexión – 1 elemento en cola',
      other: 'Sin conexión – %{count} elementos en cola',
    },
    sending: 'Enviando %{number} de %{total}',
    attention: { one: '1 requiere atención', other: '%{count} requieren atención' },
    waiting: { one: '1 elemento en cola', other: '%{count} elementos en cola' },
    othersWaiting: {
      one: 'Su trabajo está enviado. Otra persona tiene 1 elemento aquí',
      other: 'Su trabajo está enviado. Otras personas tienen %{count} elementos aquí',
    },
  },
  idle: {
    signIn: 'Su sesión ha caducado',
    offline: 'Sin conexión',
    downloading: 'Descargando para usar sin conexión',
    outdated: 'Las listas y los formularios pueden estar desactualizados',
    checking: 'Comprobando este dispositivo',
    onlineOnly: 'Todo está enviado, pero la aplicación no abre sin conexión',
    synced: 'Todo está enviado',
  },
  about: {
    downloading: 'Espere a ver la marca de verificación antes de quedarse sin red.',
    othersWaiting:
      'Se envían solos mientras su autor tenga la sesión iniciada. No borre ni restablezca este dispositivo.',
    onlineOnly:
      'Para abrir sin red, la aplicación necesita una dirección https y una ventana que no sea privada.',
    synced: 'Este dispositivo está listo para trabajar sin conexión.',
  },
  item: {
    sending: 'Enviando',
    waiting: 'En espera',
    held: 'Espera a un elemento anterior',
    failed: 'No se pudo enviar',
    refused: 'Apartado',
    unreadable: 'Apartado',
    conflict: 'Requiere su decisión',
    reopened: 'En corrección',
    noAccess: 'A la espera de acceso',
  },
  askManager:
    'Pida a su responsable que le añada al proyecto. El envío se guarda aquí y luego sale solo.',
  progress: 'Elementos enviados',
  lastSync: 'Última sincronización: %{age}',
  neverSynced: 'Aún sin sincronizar',
  nextTry: 'Próximo intento: %{time}',
  syncNow: 'Sincronizar ahora',
  retryAll: 'Reintentar todo',
  signIn: 'Iniciar sesión de nuevo',
  correct: 'Corregir',
  retake: 'Repetir la foto',
  fixFor: '%{fix}: %{title}',
  saveToFile: 'Guardar lo no enviado en un archivo',
  handOverFile:
    'Entregue el archivo a su oficial de MyE, que puede enviarlo por usted. Su trabajo también queda en este dispositivo.',
  submission: '%{formName}',
  submissionAbout: '%{formName}: %{about}',
  correctionAbout: 'Corrección: %{formName}: %{about}',
  correction: 'Corrección: %{formName}',
  change: 'Un cambio',
  unreadable: 'Elemento dañado',
  photoMissing: 'La foto %{number} de “%{question}” ya no está en este dispositivo.',
  photoRefused: 'La foto %{number} de “%{question}” no se subió.',
  discardQuestion: '¿Descartar este elemento?',
  discardLoses:
    '“%{title}” se elimina de este dispositivo, con sus fotos. Esto no se puede deshacer.',
  discarded: 'Descartado',
  neverSent: 'Se eliminó de este dispositivo y no se enviará.',
  started: 'Inicio: %{time}',
  submitAgain: 'No saldrá hasta que lo envíe de nuevo.',
  decision: {
    rejected: 'Rechazado: %{reason}',
    approved: 'Este envío ya fue aprobado, así que no necesita corrección.',
    submitted: 'Este envío ya espera una nueva revisión, así que ahora no se puede corregir.',
  },
  dropCorrection: 'Descartar la corrección',
  dropQuestion: '¿Descartar esta corrección?',
  dropLoses: 'Sus cambios se eliminan. El envío queda como está en el servidor.',
  conflict: 'Otra persona cambió esto mientras usted editaba. Elija qué versión conservar.',
  conflictInOtherWindow:
    'Otra ventana tiene cambios que chocan con la versión guardada. Elija allí, o en Sincronización, cuál conservar.',
  yours: 'La suya',
  theirs: 'La otra',
  blank: '(en blanco)',
  yes: 'Sí',
  no: 'No',
  keepMine: 'Conservar mi versión',
  keepMineQuestion: '¿Conservar su versión?',
  keepMineLoses:
    'Su versión reemplaza la del servidor y se pierden los cambios de la otra persona.',
  takeTheirs: 'Usar la otra versión',
  takeTheirsQuestion: '¿Usar la otra versión?',
  takeTheirsLoses: 'Se pierden los cambios que no ha enviado.',
  lowSpaceShort: 'Este dispositivo está casi lleno',
  lowSpace:
    'Este dispositivo está casi lleno. Libere espacio, o puede que no se guarden las nuevas respuestas y fotos.',
  notKeptShort: 'Instale la aplicación para proteger su trabajo',
  notKept:
    'Este navegador puede borrar lo no enviado si falta espacio. Instale la aplicación desde el menú del navegador y evite las ventanas privadas.',
  installFirst:
    'Instale la aplicación antes de recolectar: toque Compartir, luego “Agregar a inicio”, e inicie sesión allí. Protege su trabajo y no comparte nada con este navegador.',
  installFirstShort: 'Añada la aplicación a la pantalla de inicio antes de recolectar',
  sendFirst:
    'Primero termine y envíe lo que hay aquí. Luego toque Compartir y “Agregar a inicio”: la aplicación instalada protege el trabajo, pero no ve lo que guarda este navegador.',
  sendFirstShort: 'Envíe desde aquí antes de instalar la aplicación',
  signOutQuestion: '¿Cerrar sesión?',
  signOutWithUnsent: '¿Cerrar sesión con trabajo sin enviar?',
  signOutOffline:
    'No hay conexión. No podrá iniciar sesión ni abrir formularios hasta que la haya. Para prestar el teléfono, use “Cambiar de persona”.',
  signOutKeeps: {
    one: '1 elemento no se ha enviado. Queda en este dispositivo hasta que vuelva a iniciar sesión aquí.',
    other:
      '%{count} elementos no se han enviado. Quedan en este dispositivo hasta que vuelva a iniciar sesión aquí.',
  },
  signOutAnyway: 'Cerrar sesión de todos modos',
};
