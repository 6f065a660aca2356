"""Speaker names and kitab titles: recognition, display form and comparison keys."""

import re
from functools import lru_cache
from itertools import dropwhile

from tabuh.timetables.text.vocabulary import index_spellings, match_token, split_tokens

# These start a speaker's name wherever they occur.
SPEAKER_TITLES = frozenset(
    split_tokens(
        "ust ustaz ustadz ustad ustz ustazah ustadzah ustzh ustzah dr dato datuk datin prof"
        " tuan tn puan pn encik en cikgu maulana mufti habib alfadhil alfadil ybhg ss bro"
    )
)
# These also occur inside a name or a kitab title, as in "Hadis 40 Imam Nawawi".
AMBIGUOUS_TITLES = frozenset(
    split_tokens("imam syeikh sheikh syaikh hj haji hjh hajah datu guru madya seri ir ts")
)
TITLES = SPEAKER_TITLES | AMBIGUOUS_TITLES
NAME_PARTICLES = frozenset(split_tokens("bin binti bt bte b"))
# These never end a name.
NAME_PREFIXES = frozenset(split_tokens("md mohd muhd abd abdul abu che wan nik syed"))
# A word such as "Hidayatus" or "Faridatul" is always followed by another.
ARABIC_CONSTRUCT = re.compile(r"\w{4,}atu[lsnrt]")
# Any other word of one or two letters is more often a misreading than a name.
SHORT_NAME_TOKENS = frozenset(split_tokens("al el md ab hj bt b a m ku"))
NAME_SPELLINGS = index_spellings(
    {
        "muhammad": "mohd muhd mohamad mohammad mohamed mohammed muhamad muhammed md",
        "abdul": "abd ab",
        "nur": "nor noor",
    }
)
ACTIVITY = re.compile(
    r"\b(bacaan|yaa?s+ii?n|tahlil|bertugas|\w?emputan|tazkirah|majlis|gotong|solat hajat|qiam\w*"
    r"|tadarus|moreh|iftar|sambutan|forum|selawat|ceramah (khas|perdana)|guest|tba)\b",
    re.IGNORECASE,
)
NO_SESSION = re.compile(
    r"\b(tiada|cuti|ditangguhkan|tangguh|dibatalkan|batal|cancelled|postponed|no class)\b",
    re.IGNORECASE,
)
SUBJECTS = frozenset(
    split_tokens(
        "kitab tajuk topik topic tafsir tafseer tadabbur fiqh fiqah feqah fekah fikah hadis hadith"
        " sirah seerah tauhid akidah aqidah tasawuf tasawwuf akhlak adab tajwid quran surah syarah"
        " matan risalah fardhu fardu ibadah solat muamalat munakahat faraid kisah bab umum"
        " riyadhus riyadus bidayatul munyatul penawar"
    )
)
FIELD_LABEL = re.compile(r"^(penceramah|speaker|oleh|bersama|kitab|tajuk|topik|topic)\s*:\s*", re.I)
SPEAKER_PREFIX = re.compile(r"^(oleh|bersama|al[- ]?fadh?il(ah)?)\s+", re.IGNORECASE)
# OCR drops the period of "UST.AHMAD", and confuses the thin letters of "Hj." and "Imam".
OCR_TITLE_REPAIRS = (
    (re.compile(r"^us[l1](?=[a-z]{2}|\.)", re.IGNORECASE), "Ust. "),
    (re.compile(r"(?<=^Ust\.) ?[OD][ra][.,]?h[j)][.,]", re.IGNORECASE), "Dr. Hj."),
    (re.compile(r"(?i:\b[OD]\w?[rt])[.,]? ?(?=H[Jj]\b)|(?<=^Ust\.) ?[OD][rtz]\b[.,]?"), "Dr. "),
    (re.compile(r"^(ust)(?!a[zd]|z[ah]?h?\b)(?=[a-z]{2})", re.IGNORECASE), r"\1. "),
    (re.compile(r"^(ustaz)(?!ah)(?=[a-z]{3})", re.IGNORECASE), r"\1 "),
    (re.compile(r"\bH(?![Jj]?[.,])[Jjil\d\])}/|]{1,2}([.,]|(?= ))"), "Hj."),
    (re.compile(r"(?<=D[Rr]\.) +\w[Jj][.,]"), " Hj."),
    (re.compile(r"^dato['’!\"”*]+", re.IGNORECASE), "Dato' "),
    (re.compile(r"^O(?=r\.)", re.IGNORECASE), "D"),
    (re.compile(r"^[l1|](?=mam\b)", re.IGNORECASE), "I"),
)


def is_upper_case(text: str) -> bool:
    return sum(map(str.isupper, text)) > 2 * sum(map(str.islower, text))


def clean_text(text: str) -> str:
    """Remove a field label and stray punctuation, and convert upper case to title case."""
    text = FIELD_LABEL.sub("", " ".join(text.split()))
    text = re.sub(r"^[^\w(]+|[^\w)]+$", "", text.replace("_", " ")).strip()
    if text.startswith("(") and text.endswith(")"):
        text = text[1:-1]
    if is_upper_case(text):
        text = re.sub(r"[^\W\d_][\w'’]*", lambda match: match[0].capitalize(), text)
    return text


# The reader tests each line for a title several times.
@lru_cache(maxsize=512)
def format_speaker_name(text: str) -> str:
    name = SPEAKER_PREFIX.sub("", clean_text(text))
    for pattern, replacement in OCR_TITLE_REPAIRS:
        name = pattern.sub(replacement, name)
    name = re.sub(r"[.,]+\s*", ". ", name).replace("’", "'").replace("- ", "-")
    return " ".join(
        word.lower() if word.lower() in ("bin", "binti") else word[0].upper() + word[1:]
        for word in name.split()
    )


def get_leading_title(text: str) -> str | None:
    tokens = split_tokens(format_speaker_name(text))
    if not tokens:
        return None
    return tokens[0] if tokens[0] in TITLES else match_token(tokens[0], {"ustaz": "ustaz"})


def strip_titles(name: str) -> list[str]:
    """Return the tokens of name that follow its titles."""
    tokens = split_tokens(format_speaker_name(name))
    return list(dropwhile(lambda token: token in TITLES, tokens[bool(get_leading_title(name)) :]))


def create_speaker_key(name: str) -> str:
    """Return a key that ignores titles, "bin", spacing and the spellings of Muhammad."""
    tokens = strip_titles(name) or split_tokens(name)
    return "".join(
        NAME_SPELLINGS.get(token, token) for token in tokens if token not in NAME_PARTICLES
    )


def create_kitab_key(title: str) -> str:
    return re.sub(r"^kitab(?=.)", "", re.sub(r"[\W_]", "", title.casefold()))


def list_digits(text: str) -> list[str]:
    return [character for character in text if character.isdigit()]


def is_activity(text: str) -> bool:
    return ACTIVITY.search(text) is not None


def is_subject(text: str) -> bool:
    """Return whether text starts like a kitab title or a topic."""
    tokens = split_tokens(text)
    if tokens[:1] == ["al"]:
        tokens = tokens[1:]
    return bool(tokens) and tokens[0] in SUBJECTS
