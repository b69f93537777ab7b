import type { discover as english } from '../en/discover';

export const discover: typeof english = {
  title: 'Descubrir',
  search: 'Buscar miembros',
  filters: {
    label: 'Filtros',
    applied: '{{filter}}: {{value}}',
    apply: 'Ver miembros',
    suggestions: 'Sugerencias',
    profession: { title: 'Profesión', search: 'Escribe una profesión' },
    interest: { title: 'Interés', search: 'Escribe un interés' },
    km: { title: 'Distancia', question: '¿A qué distancia?' },
  },
  noMatch: { title: 'Ningún miembro coincide; amplía los filtros', clear: 'Quitar filtros' },
  empty: { title: 'Aún no hay nadie más', hint: 'Los miembros aparecerán aquí a medida que se unan.' },
  person: {
    title: 'Perfil',
    business: 'Negocio',
    since: 'Miembro desde',
    sales: 'Ventas completadas',
    about: 'Biografía',
    interests: 'Intereses',
    message: 'Enviar mensaje',
    report: 'Denunciar',
    gone: 'Este perfil no está disponible',
    goneAction: 'Buscar otros miembros',
  },
  block: {
    action: 'Bloquear',
    title: '¿Bloquear a {{name}}?',
    message:
      'No habrá mensajes ni perfiles visibles entre ambos, y se cancelarán las solicitudes de pago pendientes. Las ya pagadas siguen su curso. Puedes deshacerlo desde tu cuenta.',
    done: 'Has bloqueado a {{name}}',
  },
};
