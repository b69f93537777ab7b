import type { adDelivery as english } from '../en/adDelivery';

export const adDelivery: typeof english = {
  verdicts: {
    onTrack: 'A buen ritmo',
    behind: 'Con retraso',
    cannotFinish: 'No llegará',
    tooEarly: 'Aún sin previsión',
  },
  filler: 'Relleno',
  expected: 'Previsión al final: {{expected, number}} de {{totalCap, number}} vistas.',
  noForecast: 'Para prever hace falta un día de visitas al Mercado.',
  late: 'A ritmo uniforme ya llevaría {{due, number}}.',
  catchingUp: 'Pasa delante de los anuncios de relleno hasta recuperarse.',
  endedShort_one: 'Le faltó {{count, number}} vista.',
  endedShort_other: 'Le faltaron {{count, number}} vistas.',
  extraDays_one: 'Bastaría un día más.',
  extraDays_other: 'Bastarían unos {{count, number}} días más.',
  causes: {
    traffic: 'El Mercado tiene pocas visitas en estas fechas. Retrasa el final o vende menos vistas.',
    hours: 'Vienen pocos miembros en sus días y horas. Amplíalos o retrasa el final.',
    audience: 'Su público es demasiado pequeño. Amplíalo o retrasa el final.',
    memberCap: 'Los mismos miembros alcanzan su límite diario. Súbelo o retrasa el final.',
    dailyCap: 'Su límite diario es bajo para sus fechas. Súbelo o retrasa el final.',
    otherBookings: 'Otras reservas necesitan las mismas vistas. Retrasa su final o el de ellas.',
    targetGone: 'Los miembros no pueden abrir su destino, o su programa terminó. Edita el enlace.',
    noHours: 'Ninguno de sus días y horas cae dentro de sus fechas. Cambia unos u otras.',
    noAudience: 'Ningún miembro tiene un lugar e intereses que encajen. Amplía su público.',
    fewListings:
      'El banner sigue a la décima publicación, y donde se muestra este anuncio hay menos de diez.',
  },
  forecast: {
    loading: 'Calculando la previsión…',
    failed: 'No se pudo calcular la previsión.',
    retry: 'Reintentar',
    unfinished: 'La previsión aparece cuando las fechas, las vistas y el público son válidos.',
    unknown: 'Aún no hay previsión',
    fits: 'Esta reserva cabe',
    tooMuch: 'Esta reserva no cabe',
    available_one: 'Hay {{count, number}} vista disponible',
    available_other: 'Hay unas {{count, number}} vistas disponibles',
    figures:
      'De {{matching, number}} vistas previstas, ya has vendido {{sold, number}} y este anuncio puede tener {{available, number}}.',
    openEnded: 'Sin final, abarca {{days}} días.',
    narrow: 'Sus días, horas y público alcanzan el {{share}} de las vistas del Mercado.',
  },
};
