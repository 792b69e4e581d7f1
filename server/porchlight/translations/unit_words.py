"""The words of the seven languages for what a number counts or a price is charged for."""

# Each key names a unit, and its words are interchangeable in a rewording.
_WORDS_BY_CURRENCY = {
    "pound": "pound pounds quid pfund livre livres libra libras sterlina sterline pond",
    "dollar": "dollar dollars bucks dólar dólares dollaro dollari",
    "franc": "franc francs franken frank franco francos franchi",
    "crown": "krona kronor krone kroner kronen couronnes coronas corone coroas",
    "peso": "peso pesos",
    "real": "reais reales",
    "cent": "cent cents pence centime centimes céntimos centavos centesimi cêntimos",
}
_WORDS_BY_OTHER_UNIT = {
    "minute": "minute minutes min mins minuten minuto minutos minuti minuut",
    "hour": "hour hours hourly hr hrs stunde stunden heure heures hora horas ora ore uur",
    "day": "day days daily tag tage täglich jour jours día días giorno giorni dag dagen dia dias",
    "night": "night nights nightly nacht nächte nuit nuits nuitée noche noches notte notti nachten"
    " noite noites",
    "week": "week weeks weekly woche wochen semaine semaines semana semanas settimana settimane"
    " weken",
    "month": "month months monthly monat monate mois mes meses mese mesi maand maanden mês",
    "stay": "stay aufenthalt séjour estancia soggiorno verblijf estadia",
    "person": "person persons people guest guests pers personen gast gäste personne personnes"
    " persona personas persone persoon pessoa pessoas",
    "adult": "adult adults erwachsene adulte adultes adulto adultos adulti volwassene volwassenen",
    "child": "child children kids kind kinder enfant enfants niño niños bambino bambini kinderen"
    " criança crianças",
    "room": "room rooms zimmer chambre chambres habitación habitaciones camera camere kamer kamers"
    " quarto quartos",
    "metre": "m metre metres meter meters mètre mètres metro metros metri",
    "kilometre": "km kilometre kilometres kilometer kilometers kilomètres kilómetros chilometri"
    " quilómetros",
    "mile": "mile miles meile meilen milla millas miglia mijl milhas",
}

CURRENCY_UNITS = frozenset(_WORDS_BY_CURRENCY)
UNIT_BY_WORD = {
    word: unit
    for unit, words in (_WORDS_BY_CURRENCY | _WORDS_BY_OTHER_UNIT).items()
    for word in words.split()
}
