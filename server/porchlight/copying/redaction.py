"""Removes a property's Wi-Fi credentials from text that the host typed them into.

A credential can also be ordinary text: the SSID "Guest House", the password "sunshine" or a phone
number. The words around each occurrence then decide whether it is the credential.
"""

import re
from dataclasses import dataclass, field
from functools import cached_property

from porchlight.translations.masking import merge_spans
from porchlight.translations.protected_values import (
    CREDENTIAL_LABELS,
    LABEL_CONNECTOR,
    MIN_UNAMBIGUOUS_TERM_LENGTH,
    ValueKind,
    ValueSpan,
    build_term_pattern,
)
from porchlight.translations.source_text import GuideText

REDACTION_MARK = "…"
# Bounds the text that is searched on each side of an occurrence.
MAX_CONTEXT_LENGTH = 200
# Bounds the work per block. A later occurrence is kept if it is the SSID and removed otherwise.
MAX_CLASSIFIED_OCCURRENCE_COUNT = 20

_NETWORK_LABELS = (
    r"\b(?:ssid|network|netzwerk|netz|réseau|(?:la|de)\sred|red(?=:)|rete|netwerk|rede)"
)
_WIFI_LABELS = r"\b(?:wi[-\u2011 ]?fi|w-?lan|wireless)"
_NAME_WORDS = r"(?:[-\s]?(?:name|naam)|\s(?:is\s)?(?:called|named)|\sheißt|\sheet|\ss.appelle)?"
_JOIN_VERBS = (
    r"\b(?:join|(?:connect|log\s(?:in|on))\sto|verbinde\w*(?:\s\w+)?\s(?:mit|met)"
    r"|(?:conn?[eé][ct]|lig|colleg)[-\w]+\s[aà])"
)
_OPENING_QUOTE = r"[\"'«„“\u2018]?\s?"
_PASSWORD_LABELS = rf"{CREDENTIAL_LABELS}|passphrase|passcode|\bpwd?\b"

_SSID_INTRODUCTION_PATTERN = re.compile(
    rf"(?:(?:{_WIFI_LABELS}|{_NETWORK_LABELS}){_NAME_WORDS}{LABEL_CONNECTOR}|{_JOIN_VERBS}\s)"
    rf"{_OPENING_QUOTE}\Z",
    re.IGNORECASE,
)
_PASSWORD_INTRODUCTION_PATTERN = re.compile(
    rf"(?:{_PASSWORD_LABELS}){LABEL_CONNECTOR}{_OPENING_QUOTE}\Z", re.IGNORECASE
)
_TRAILING_NETWORK_LABEL_PATTERN = re.compile(
    r"\W?[ -](?:network|netzwerk|netwerk)\b", re.IGNORECASE
)
_PASSWORD_LABEL_PATTERN = re.compile(_PASSWORD_LABELS, re.IGNORECASE)
_WIFI_TOPIC_PATTERN = re.compile(
    rf"{_WIFI_LABELS}|{_PASSWORD_LABELS}|{_JOIN_VERBS}\b"
    r"|\b(?:ssid|network|netz?werk|réseau|rete|rede|internet|online|routeu?r|connect|log\s?in)\b",
    re.IGNORECASE,
)
_PHONE_TOPIC_PATTERN = re.compile(
    r"\+\d|\b(?:call|ring|text|reach|sms|whatsapp|phone|mobile?|t[eé]l|t[eé]l[eé](?:f|ph|m)\w+"
    r"|conta[ct]t\w*|kontakt\w*|ruf\w*|anrufen|handy|appel\w+|ll[aá]m\w+"
    r"|chiam\w+|bel|bellen|ligue\w*)\b",
    re.IGNORECASE,
)
_ENTRY_VERB_PATTERN = re.compile(
    r"\b(?:type|enter|use|gib|nutze|saisissez|entrez|tapez|introduce|escribe|usa|inserisci|digita"
    rf"|typ|voer|gebruik|introduza|digite)(?:\sin)?:?\s{_OPENING_QUOTE}\Z",
    re.IGNORECASE,
)
_DETERMINER_PATTERN = re.compile(
    r"\b(?:the|an?|our|your|some|of|der|die|das|de[mn]|unser\w*|l[aeo]|les|notre|du|el|l[ao]s"
    r"|nuestr[ao]|il|nostr[ao]|de|het|onze|o|noss[ao]) \Z",
    re.IGNORECASE,
)
_SENTENCE_BOUNDARY_PATTERN = re.compile(r"[.!?]\s|\n")
_PHONE_NUMBER_PATTERN = re.compile(r"\+?(?:\d[ -]?){1,15}")
# One word with a digit or an underscore, such as "CasaAzul_5G".
_DISTINCTIVE_SSID_PATTERN = re.compile(r"(?=\S*[^\W\d_]{3})\S*[\d_]\S*")


@dataclass(frozen=True)
class _Occurrence:
    span: ValueSpan
    text: str
    before: str
    after: str

    @cached_property
    def is_alone(self) -> bool:
        """Whether the occurrence is the only word of its sentence."""
        start = _SENTENCE_BOUNDARY_PATTERN.split(self.before)[-1]
        return not _has_word(start + _SENTENCE_BOUNDARY_PATTERN.split(self.after)[0])

    @cached_property
    def sentence(self) -> str:
        """The other words of its sentence or, if it has none, the sentence before."""
        *earlier_sentences, start = _SENTENCE_BOUNDARY_PATTERN.split(self.before)
        rest = f"{start} {_SENTENCE_BOUNDARY_PATTERN.split(self.after)[0]}"
        return next(filter(_has_word, [rest, *reversed(earlier_sentences)]), "")

    @property
    def is_whole_word(self) -> bool:
        return not (self.before[-1:].isalnum() or self.after[:1].isalnum())

    def is_introduced_by(self, pattern: re.Pattern[str]) -> bool:
        """A label on an earlier line counts only if the occurrence fills its own line."""
        introduction = pattern.search(self.before)
        if introduction is None:
            return False
        return "\n" not in introduction.group() or not _has_word(self.after.partition("\n")[0])


@dataclass(frozen=True)
class WifiRedactor:
    """An empty `ssid` or `password` is not searched for."""

    property_name: str
    ssid: str = field(repr=False)
    password: str = field(repr=False)

    def redact_text(self, text: GuideText, is_wifi_section: bool = False) -> GuideText:
        is_about_wifi = is_wifi_section or bool(_WIFI_TOPIC_PATTERN.search(text.title))
        return text.map_blocks(lambda block: self._redact_block(block, is_about_wifi))

    def _redact_block(self, block: str, is_about_wifi: bool) -> str:
        names = _find_occurrences(block, self.property_name)
        ssids = _find_occurrences(block, self.ssid)[:MAX_CLASSIFIED_OCCURRENCE_COUNT]
        spans = [match.span for match in ssids if self._is_ssid(match)]
        spans += [
            match.span
            for index, match in enumerate(_find_occurrences(block, self.password))
            if index >= MAX_CLASSIFIED_OCCURRENCE_COUNT
            or (not _is_part_of_name(match, names) and self._is_password(match, is_about_wifi))
        ]
        for span in reversed(merge_spans(block, sorted(spans, key=lambda span: span.start))):
            block = block[: span.start] + REDACTION_MARK + block[span.end :]
        return block

    def _is_ssid(self, match: _Occurrence) -> bool:
        """Return whether the occurrence is evidently the network's name."""
        if not match.is_whole_word:
            return False
        is_distinctive = (
            _DISTINCTIVE_SSID_PATTERN.fullmatch(self.ssid)
            and match.text.casefold() not in self.property_name.casefold()
        )
        return bool(
            is_distinctive
            or match.is_introduced_by(_SSID_INTRODUCTION_PATTERN)
            or _TRAILING_NETWORK_LABEL_PATTERN.match(match.after)
        )

    def _is_password(self, match: _Occurrence, is_about_wifi: bool) -> bool:
        """Return True unless the occurrence is evidently something else."""
        is_short = len(self.password) < MIN_UNAMBIGUOUS_TERM_LENGTH
        is_word = self.password.replace(" ", "").isalpha()
        is_number = bool(_PHONE_NUMBER_PATTERN.fullmatch(self.password))
        if (is_short or is_word or is_number) and not match.is_whole_word:
            return False
        if match.is_introduced_by(_PASSWORD_INTRODUCTION_PATTERN):
            return True
        if _PASSWORD_LABEL_PATTERN.search(match.sentence):
            return True
        if is_word and _DETERMINER_PATTERN.search(match.before):
            return False
        if is_number and _PHONE_TOPIC_PATTERN.search(f"{match.text} {match.sentence}"):
            return False
        is_recased = not re.fullmatch(build_term_pattern(self.password), match.text)
        if is_number or (is_word and (is_short or is_recased)) or match.text in self.property_name:
            return is_about_wifi or self._is_in_wifi_context(match)
        return True

    def _is_in_wifi_context(self, match: _Occurrence) -> bool:
        """Search the sentence, and the text before it for an occurrence that continues that."""
        context = match.sentence
        if match.is_alone or _ENTRY_VERB_PATTERN.search(match.before):
            context += f" {match.before}"
        return bool(_WIFI_TOPIC_PATTERN.search(context) or (self.ssid and self.ssid in context))


def _is_part_of_name(match: _Occurrence, names: list[_Occurrence]) -> bool:
    """Return whether the occurrence is the "Sunshine" of "Sunshine Villa"."""
    return any(
        name.span.start <= match.span.start
        and match.span.end <= name.span.end
        and name.span != match.span
        for name in names
    )


def _find_occurrences(text: str, term: str) -> list[_Occurrence]:
    if not term.strip():
        return []
    return [
        _Occurrence(
            ValueSpan(*match.span(), ValueKind.FACT),
            match.group(),
            before=text[max(0, match.start() - MAX_CONTEXT_LENGTH) : match.start()],
            after=text[match.end() : match.end() + MAX_CONTEXT_LENGTH],
        )
        for match in re.finditer(build_term_pattern(term), text, re.IGNORECASE)
    ]


def _has_word(text: str) -> bool:
    return any(character.isalnum() for character in text)
