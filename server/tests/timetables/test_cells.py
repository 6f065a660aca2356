from dataclasses import replace

import pytest

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.cell_text import parse_cell
from tabuh.timetables.reader.consensus import correct_words
from tabuh.timetables.reader.geometry import MIN_CONFIDENCE, TEXT_LAYER_CONFIDENCE, Box, Word
from tabuh.timetables.reader.layout import Layout, LocatedSession
from tabuh.timetables.reader.sessions import create_entries
from tests.support.timetables import create_words

CELL = Box(0, 0, 200, 200)


def read_cell(text, confidence=TEXT_LAYER_CONFIDENCE):
    words = [replace(word, confidence=confidence) for word in create_words(text)]
    sessions = [LocatedSession(Entry(), session, CELL) for session in parse_cell(words)]
    return create_entries(Layout(0, sessions), CELL, 0)


def read_fields(text):
    return [
        (entry.start_text, entry.speaker_name, entry.kitab_title, entry.topic)
        for entry in read_cell(text)
    ]


def test_name_continues_on_the_next_line():
    assert read_fields("UST.AHMAD\nFULAN") == [("", "Ust. Ahmad Fulan", "", "")]


def test_kitab_follows_a_wrapped_name():
    assert read_fields("Kuliah Subuh\nUstaz Ahmad bin\nFulan\nFiqh\nSolat") == [
        ("Kuliah Subuh", "Ustaz Ahmad bin Fulan", "Fiqh Solat", "")
    ]


@pytest.mark.parametrize(
    "text", ["Ust Ahmad Noh (Minhajul\nAbidin)", "Ust Ahmad Noh - Minhajul Abidin"]
)
def test_kitab_may_share_the_speakers_line(text):
    assert read_fields(text) == [("", "Ust Ahmad Noh", "Minhajul Abidin", "")]


def test_blurred_word_takes_the_spelling_of_a_clear_one():
    words = [Word("RAMU", CELL, 85), Word("RAMLI", CELL, 96)]

    assert [word.text for word in correct_words(words)] == ["RAMLI", "RAMLI"]


@pytest.mark.parametrize(("misread", "expected"), [("Alman", "Aiman"), ("Gayyum", "Qayyum")])
def test_reading_with_more_detail_outweighs_a_more_frequent_one(misread, expected):
    words = [Word(misread, CELL, 93), Word(misread, CELL, 90), Word(expected, CELL, 88)]

    assert {word.text for word in correct_words(words)} == {expected}


def test_spelling_chosen_against_the_majority_is_uncertain():
    words = [Word("Jazlan", CELL, 93), Word("Jazlan", CELL, 90), Word("Jazian", CELL, 88)]

    assert all(word.confidence < MIN_CONFIDENCE for word in correct_words(words))


def test_uncertain_word_keeps_its_details():
    words = [Word("Tajuddin", CELL, 70), Word("Tojuddin", CELL, 90)]

    assert correct_words(words) == words


def test_clear_word_keeps_its_spelling():
    words = [Word("Arif", CELL, 95), Word("Ariff", CELL, 96)]

    assert correct_words(words) == words


def test_unknown_kitab_follows_a_name_of_two_words():
    assert read_fields("Ustaz Ahmad Noh\nMinhajul Abidin") == [
        ("", "Ustaz Ahmad Noh", "Minhajul Abidin", "")
    ]


def test_single_word_after_a_single_name_is_an_uncertain_kitab():
    entries = read_cell("Ustaz Ahmad Noh\nFiqh Solat\nUstaz Hakim\nDaud")

    assert [entry.is_uncertain for entry in entries] == [False, True]


def test_name_does_not_end_in_a_prefix():
    assert (
        read_fields("Ustaz Ahmad Abdul\nHalim\nMinhajul Abidin")[0][1] == "Ustaz Ahmad Abdul Halim"
    )


def test_shared_kitab_keeps_its_first_line():
    entries = read_cell("Ust Ahmad Noh\nFaridatul\nFaraid\nUst Hakim Daud\nFaridatul\nFaraid")

    assert [entry.kitab_title for entry in entries] == ["Faridatul Faraid"] * 2


def test_misread_first_line_of_a_shared_kitab_stays_with_it():
    entries = read_cell(
        "Ust Ahmad Noh\nFaridatul\nFaraid\nUst Hakim Daud\nFarldatul\nFaraid\n"
        "Ust Zaidi Omar\nFaridatul\nFaraid"
    )

    assert entries[0].kitab_title == "Faridatul Faraid"


def test_stroke_in_a_portrait_is_not_read_as_a_name_of_thin_letters():
    words = [Word("|", CELL, 30), Word("Lutfi", CELL, 96)]

    assert [word.text for word in correct_words(words)] == ["|", "Lutfi"]


def test_name_may_end_in_two_prefixes():
    assert read_fields("Ust Zahid Che Wan\nFiqh Zakat") == [
        ("", "Ust Zahid Che Wan", "Fiqh Zakat", "")
    ]


def test_two_prefixes_alone_do_not_end_a_name():
    assert read_fields("Ust Wan Mohd\nFaiz\nFiqh Zakat") == [
        ("", "Ust Wan Mohd Faiz", "Fiqh Zakat", "")
    ]


def test_kitab_may_precede_the_speaker():
    assert read_fields("Minhajul Abidin\nUstaz Ahmad") == [
        ("", "Ustaz Ahmad", "Minhajul Abidin", "")
    ]


def test_kitab_may_precede_each_of_two_speakers():
    entries = read_cell("Fiqh Solat\nUstaz Ahmad\nSirah Nabi\nUstaz Hakim")

    assert [entry.kitab_title for entry in entries] == ["Fiqh Solat", "Sirah Nabi"]


def test_imam_inside_a_kitab_title_starts_no_session():
    assert read_fields("Ustaz Ahmad\nHadis 40\nImam Nawawi") == [
        ("", "Ustaz Ahmad", "Hadis 40 Imam Nawawi", "")
    ]


def test_each_prayer_starts_a_session():
    assert read_fields("Subuh: Ust Ahmad\nMaghrib: Ust Hakim") == [
        ("Subuh:", "Ust Ahmad", "", ""),
        ("Maghrib:", "Ust Hakim", "", ""),
    ]


@pytest.mark.parametrize(
    ("text", "topic"),
    [
        ("BACAAN YASIN\n& TAHLIL", "Bacaan Yasin & Tahlil"),
        ("BACAAN\nYASIN & TAHLIL", "Bacaan Yasin & Tahlil"),
        ("IMAM\nBERTUGAS", "Imam Bertugas"),
        ("(JEMPUTAN)", "Jemputan"),
    ],
)
def test_activity_has_no_speaker(text, topic):
    assert read_fields(text) == [("", "", "", topic)]


def test_speaker_named_yasin_is_not_an_activity():
    assert read_fields("Ustaz Ahmad\nYasin") == [("", "Ustaz Ahmad Yasin", "", "")]


def test_activity_with_a_speaker_is_one_session():
    assert read_fields("Tazkirah Jumaat\nUstaz Ahmad") == [
        ("", "Ustaz Ahmad", "", "Tazkirah Jumaat")
    ]


def test_cell_that_announces_no_kuliah_gives_no_entry():
    assert read_fields("TIADA KULIAH") == []


def test_name_that_ends_in_bin_is_uncertain():
    assert read_cell("Ustaz Ahmad bin")[0].is_name_uncertain


def test_name_that_ends_in_a_prefix_is_uncertain():
    assert read_cell("Ustaz Ahmad Che")[0].is_name_uncertain


@pytest.mark.parametrize(("confidence", "expected"), [(95, True), (TEXT_LAYER_CONFIDENCE, False)])
def test_unknown_short_word_is_uncertain_only_from_ocr(confidence, expected):
    assert read_cell("Ustaz Ahmad Mo Zin", confidence)[0].is_name_uncertain == expected


def test_name_does_not_end_in_an_arabic_construct():
    assert read_fields("Ustaz Ahmad Noh\nHidayatus\nSalikin") == [
        ("", "Ustaz Ahmad Noh", "Hidayatus Salikin", "")
    ]
