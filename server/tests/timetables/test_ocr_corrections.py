from dataclasses import replace

import pytest

from tabuh.timetables.reader.geometry import Box, Word
from tabuh.timetables.reader.kitab_titles import find_clear_title
from tabuh.timetables.reader.readings import is_clear, merge_readings
from tabuh.timetables.reader.recognition import (
    FIRST_SCALE,
    RETRY_SCALE,
    choose_retry_scale,
    convert_word,
    list_retry_regions,
)
from tabuh.timetables.reader.spelling_votes import vote_on_spellings
from tabuh.timetables.reader.text_detection import TextRegion
from tabuh.timetables.reader.title_repair import repair_titles
from tabuh.timetables.text.names import create_speaker_key
from tests.support.timetables import create_words

BOX = Box(0, 0, 60, 16)


def create_reading(text, *confidences):
    return [
        replace(word, confidence=confidence)
        for word, confidence in zip(create_words(text), confidences, strict=True)
    ]


def join_words(words):
    return " ".join(word.text for word in words)


def test_each_word_takes_its_more_confident_reading():
    words = merge_readings(
        create_reading("Hakim Oaud", 90, 40), create_reading("Hakin Daud", 50, 85)
    )

    assert join_words(words) == "Hakim Daud"


def test_readings_with_different_word_counts_are_not_mixed():
    words = merge_readings(create_reading("HakimOaud", 40), create_reading("Hakim Daud", 90, 85))

    assert join_words(words) == "Hakim Daud"


@pytest.mark.parametrize(
    ("text", "confidence", "expected"),
    [("Daud", 70, True), ("Oaud", 70, False), ("Daud", 40, False)],
)
def test_two_uncertain_readings_that_agree_are_clear(text, confidence, expected):
    [word] = merge_readings(create_reading("Daud", confidence), create_reading(text, confidence))

    assert is_clear(word) == expected


@pytest.mark.parametrize(("text", "expected"), [("Daud", False), ("Oaud", True)])
def test_uncertain_word_is_read_again_unless_another_line_confirms_it(text, expected):
    clear, uncertain = TextRegion(BOX, False, 4), TextRegion(BOX, True, 4)
    words_by_region = {clear: [Word("Daud", BOX, 95)], uncertain: [Word(text, BOX, 50)]}

    assert (uncertain in list_retry_regions([clear, uncertain], words_by_region)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("171", True), ("1711", True), ("17/12027", True), ("740", True), ("17/1/2027", False)],
)
def test_number_that_may_have_lost_a_separator_is_read_again(text, expected):
    region = TextRegion(BOX, False, 4)

    assert (region in list_retry_regions([region], {region: [Word(text, BOX, 95)]})) == expected


def test_reading_with_a_separator_outweighs_a_more_confident_one_without():
    words = merge_readings(create_reading("171", 91), create_reading("17/1", 87))

    assert join_words(words) == "17/1"


def test_condensed_font_is_widened_for_the_second_reading():
    assert choose_retry_scale([Word("Kamaruddin", BOX, 70)]).aspect > RETRY_SCALE.aspect


def test_regular_font_keeps_the_second_scale():
    assert choose_retry_scale([Word("Hakim", BOX, 70)]) == RETRY_SCALE


@pytest.mark.parametrize(
    ("text", "expected"),
    [("IUstaz", "Ustaz"), ("Ismail", "Ismail"), ("llyas", "Ilyas"), ("lama", "lama")],
)
def test_thin_initial_is_repaired(text, expected):
    row = {"text": text, "left": "10", "width": "60", "conf": "90"}

    assert convert_word(row, TextRegion(BOX, False, 5), FIRST_SCALE).text == expected


def test_uncertain_word_takes_the_spelling_of_other_cells():
    words = vote_on_spellings(create_reading("TARMID TARMIZI", 40, 90))

    assert join_words(words) == "TARMIZI TARMIZI"


def test_corrected_word_stays_uncertain():
    assert not is_clear(vote_on_spellings(create_reading("TARMID TARMIZI", 40, 90))[0])


def test_clear_similar_names_keep_their_spellings():
    words = create_reading("Hafiz Hafiz Hanif Hafis", 90, 90, 85, 85)

    assert vote_on_spellings(words) == words


def test_m_outweighs_a_more_frequent_h():
    words = vote_on_spellings(create_reading("KASSIH KASSIH KASSIM", 85, 85, 85))

    assert {word.text for word in words} == {"KASSIM"}


def test_word_joined_to_a_title_is_confirmed_by_another_cell():
    assert is_clear(vote_on_spellings(create_reading("Ust.Jazlan Jazlan", 50, 90))[0])


@pytest.mark.parametrize("text", ["IHAH", "DATQ'", "UST.DRH.", "Dpr,"])
def test_misread_title_is_not_part_of_the_name(text):
    words = repair_titles(create_reading(f"{text} Hakim", 50, 90))

    assert create_speaker_key(join_words(words)) == "hakim"


@pytest.mark.parametrize(
    ("text", "confidences"), [("Ustaz Iman", (90, 60)), ("Iman Hakim", (95, 95)), ("Amar", (50,))]
)
def test_name_that_resembles_a_title_is_kept(text, confidences):
    assert join_words(repair_titles(create_reading(text, *confidences))) == text


def test_portrait_that_reads_as_a_rare_title_is_removed():
    assert join_words(repair_titles(create_reading("En Daud", 12, 90))) == "Daud"


def test_portrait_edge_before_a_title_is_removed():
    assert join_words(repair_titles(create_reading("PE Ustaz Hakim", 9, 90, 90))) == "Ustaz Hakim"


@pytest.mark.parametrize(
    ("uncertain_title", "clear_titles", "expected"),
    [
        ("Sabdai Muhtadin", ["Fiqh Solat", "Sabilal Muhtadin"], "Sabilal Muhtadin"),
        ("Nida", ["Al-Azkar"], None),
        ("Sirah Jilid 2", ["Sirah Jilid 1"], None),
        ("Tafsir Surah Ys", ["Tafsir Surah Yusuf", "Tafsir Surah Yasin"], None),
    ],
)
def test_uncertain_kitab_takes_the_only_similar_clear_title(
    uncertain_title, clear_titles, expected
):
    assert find_clear_title(uncertain_title, clear_titles) == expected
