"""Removes a property's Wi-Fi credentials from text that the host typed them into.

A credential can also be ordinary text, such as the SSID "Guest House" or the password "beach". In
doubt the password is removed, because it is secret, and the SSID is kept, because it is broadcast.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from porchlight.translations.masking import merge_spans
from porchlight.translations.protected_values import (
    CODE_LABELS,
    CREDENTIAL_LABELS,
    LABEL_CONNECTOR,
    MAX_LABEL_DISTANCE,
    MIN_UNAMBIGUOUS_TERM_LENGTH,
    ValueKind,
    ValueSpan,
    build_term_pattern,
)
from porchlight.translations.source_text import GuideText

REDACTION_MARK = "…"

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

_SSID_INTRODUCTION_PATTERN = re.compile(
    rf"(?:(?:{_WIFI_LABELS}|{_NETWORK_LABELS}){_NAME_WORDS}{LABEL_CONNECTOR}|{_JOIN_VERBS}\s)"
    rf"{_OPENING_QUOTE}\Z",
    re.IGNORECASE,
)
_TRAILING_NETWORK_LABEL_PATTERN = re.compile(
    r"\W?[ -](?:network|netzwerk|netwerk)\b", re.IGNORECASE
)
_WIFI_TOPIC_PATTERN = re.compile(
    rf"{_WIFI_LABELS}|{_NETWORK_LABELS}\b|{CREDENTIAL_LABELS}|{_JOIN_VERBS}\b|passphrase"
    rf"|(?:{CODE_LABELS})\b|\b(?:pwd?|internet|online|routeu?r|connect|log\s?in)\b",
    re.IGNORECASE,
)
# What prose does not have: "Casa5G", "Casa_Azul", "MEO-Casa", "FRITZ!Box" or "CasaAzul".
_DISTINCTIVE_SSID_PATTERN = re.compile(r"[^\W\d_]{3}\d|\w[_!-]\w|[a-z][A-Z]")


@dataclass(frozen=True)
class WifiRedactor:
    """An empty `ssid` or `password` is not searched for."""

    property_name: str
    ssid: str = field(repr=False)
    password: str = field(repr=False)

    def redact_text(self, text: GuideText, is_wifi_section: bool = False) -> GuideText:
        is_about_wifi = is_wifi_section or any(map(_WIFI_TOPIC_PATTERN.search, text.blocks))
        return text.map_blocks(lambda block: self._redact_block(block, is_about_wifi))

    def _redact_block(self, block: str, is_about_wifi: bool) -> str:
        matches = [*self._find_ssids(block), *self._find_passwords(block, is_about_wifi)]
        spans = [ValueSpan(*match.span(), ValueKind.FACT) for match in matches]
        for span in reversed(merge_spans(block, sorted(spans, key=lambda span: span.start))):
            block = block[: span.start] + REDACTION_MARK + block[span.end :]
        return block

    def _find_ssids(self, block: str) -> Iterator[re.Match[str]]:
        matches = _find_words(block, self.ssid)
        could_be_prose = (
            not _DISTINCTIVE_SSID_PATTERN.search(self.ssid)
            or _WIFI_TOPIC_PATTERN.fullmatch(self.ssid)
            or self._is_in_name(self.ssid)
        )
        return filter(_is_labeled_as_network, matches) if could_be_prose else matches

    def _find_passwords(self, block: str, is_about_wifi: bool) -> Iterator[re.Match[str]]:
        if not self.password.strip():
            return iter(())
        is_short = len(self.password) < MIN_UNAMBIGUOUS_TERM_LENGTH
        is_word = self.password.replace(" ", "").isalpha()
        is_in_name = self._is_in_name(self.password)
        could_be_prose = is_word or is_in_name
        if not could_be_prose and not is_short:
            # Also inside a longer word, such as "PW48291736".
            return re.finditer(build_term_pattern(self.password), block, re.IGNORECASE)
        if not could_be_prose or is_about_wifi:
            return self._skip_name_parts(_find_words(block, self.password, re.IGNORECASE), block)
        if is_short or is_in_name:
            return iter(())
        return _find_words(block, self.password)

    def _is_in_name(self, term: str) -> bool:
        return term.casefold() in self.property_name.casefold()

    def _skip_name_parts(
        self, matches: Iterator[re.Match[str]], block: str
    ) -> Iterator[re.Match[str]]:
        """Skip the "Sunshine" of "Sunshine Villa", unless the password is the whole name."""
        name_indexes = {
            index
            for name in _find_words(block, self.property_name, re.IGNORECASE)
            for index in range(*name.span())
        }
        is_whole_name = self.password.casefold() == self.property_name.casefold()
        return (match for match in matches if is_whole_name or match.start() not in name_indexes)


def _find_words(text: str, term: str, flags: re.RegexFlag = re.NOFLAG) -> Iterator[re.Match[str]]:
    if not term.strip():
        return iter(())
    return re.finditer(rf"(?<![^\W_]){build_term_pattern(term)}(?![^\W_])", text, flags)


def _is_labeled_as_network(match: re.Match[str]) -> bool:
    """A label on an earlier line counts only if the SSID fills its own line."""
    text = match.string
    if _TRAILING_NETWORK_LABEL_PATTERN.match(text, match.end()):
        return True
    search_start = max(0, match.start() - MAX_LABEL_DISTANCE)
    label = _SSID_INTRODUCTION_PATTERN.search(text, search_start, match.start())
    rest_of_line = text[match.end() :].partition("\n")[0]
    return label is not None and not ("\n" in label.group() and re.search(r"\w", rest_of_line))
