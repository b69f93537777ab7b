import type { admin as english } from '../en/admin';

export const admin: typeof english = {
  report: {
    title: { member: 'Denunciar a este miembro', listing: 'Denunciar esta publicación' },
    privacy: 'Solo los administradores leen las denuncias. El miembro no sabrá quién la envió.',
    reason: '¿Qué ocurre?',
    send: 'Enviar denuncia',
    sent: 'Gracias. Un administrador la revisará.',
  },
  reports: {
    title: 'Denuncias',
    empty: 'No hay denuncias abiertas',
    emptyHint: 'Aquí llegan las denuncias de miembros y publicaciones.',
    kind: { member: 'Miembro', listing: 'Publicación' },
    from: 'Denuncia de {{name}}, {{when}}',
    view: { member: 'Ver perfil', listing: 'Ver publicación' },
    dismiss: 'Descartar',
    removeListing: 'Retirar publicación',
    suspendMember: 'Suspender miembro',
    confirm: {
      removeListing: {
        title: '¿Retirar esta publicación?',
        message: 'Sale del Mercado y no podrá volver a publicarse.',
      },
      suspendMember: {
        title: '¿Suspender a {{name}}?',
        message:
          'Se cierra su sesión y se oculta, con sus publicaciones, hasta que un administrador lo revierta.',
      },
    },
  },
  members: {
    title: 'Miembros',
    search: 'Buscar miembros',
    filter: { all: 'Todos', creators: 'Creadores', suspended: 'Suspendidos' },
    show: 'Mostrar',
    empty: 'Ningún miembro coincide',
    emptyHint: 'Prueba con otro nombre u otro filtro.',
    joined: 'Se unió el {{date}}',
    admin: 'Admin',
    suspended: 'Suspendido',
    leaving: 'En eliminación',
    eligible: 'Creador elegible',
    actions: 'Acciones para {{name}}',
    reinstate: 'Readmitir',
    adjustPoints: 'Ajustar puntos',
    pointsLabel: 'Puntos que sumar',
    pointsHint: 'Usa un signo menos para restar puntos.',
    adjusted: 'Puntos ajustados',
    requestDeletion: 'Eliminar sus datos',
    confirmDeletion: {
      title: '¿Eliminar los datos de {{name}}?',
      message:
        'Hazlo solo si lo ha pedido. La cuenta se oculta ahora y se borra en un plazo de {{days}} días.',
    },
  },
  deletions: {
    title: 'Solicitudes de eliminación',
    empty: 'No hay solicitudes de eliminación',
    emptyHint: 'Una cuenta espera aquí hasta que se borra o se restaura.',
    unnamed: 'Cuenta sin terminar',
    dates: 'Solicitada el {{asked}}. Se borrará automáticamente el {{due}}.',
    purge: 'Borrar ahora',
    confirm: {
      title: '¿Borrar esta cuenta ahora?',
      message: 'El miembro ya no podrá restaurarla. No se puede deshacer.',
    },
  },
  log: {
    title: 'Registro de administración',
    empty: 'Aún no hay nada',
    emptyHint: 'Aquí aparece cada cambio que hace un administrador.',
    commandLine: 'Línea de comandos',
  },
};
