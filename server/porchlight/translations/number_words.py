"""Recognizes small numbers written as words, which a translator may render as digits."""

import re

from porchlight.languages import Language

# Each list starts at 2: the word for 1 is also the indefinite article in most of these languages.
_CARDINALS = {
    Language.EN: "two three four five six seven eight nine ten eleven twelve",
    Language.DE: "zwei drei vier fünf sechs sieben acht neun zehn elf zwölf",
    Language.FR: "deux trois quatre cinq six sept huit neuf dix onze douze",
    Language.ES: "dos tres cuatro cinco seis siete ocho nueve diez once doce",
    Language.IT: "due tre quattro cinque sei sette otto nove dieci undici dodici",
    Language.NL: "twee drie vier vijf zes zeven acht negen tien elf twaalf",
    Language.PT: "dois|duas três quatro cinco seis sete oito nove dez onze doze",
}
# Each list starts at 1 and holds stems, which take an inflection of up to two letters.
_ORDINAL_STEMS = {
    Language.EN: "first second third fourth fifth",
    Language.DE: "erste zweite dritte vierte fünfte",
    Language.FR: "premi[eè]r deuxième|second troisième quatrième cinquième",
    Language.ES: "primer segund tercer cuart quint",
    Language.IT: "prim second terz quart quint",
    Language.NL: "eerste tweede derde vierde vijfde",
    Language.PT: "primeir segund terceir quart quint",
}


def find_spelled_numbers(text: str, lang: Language) -> set[str]:
    """Return, as digits, each number that `text` spells out: {"2"} for "second floor"."""
    ordinals = [rf"(?:{stem})\w{{0,2}}" for stem in _ORDINAL_STEMS[lang].split()]
    patterns = [*enumerate(_CARDINALS[lang].split(), start=2), *enumerate(ordinals, start=1)]
    return {
        str(number)
        for number, pattern in patterns
        if re.search(rf"\b(?:{pattern})\b", text, re.IGNORECASE)
    }
