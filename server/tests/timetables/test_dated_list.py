from tabuh.timetables.reader.dated_list import read_dated_list
from tabuh.timetables.reader.geometry import Box, PageContent, Word
from tests.support.timetables import create_words

PAGE = Box(0, 0, 600, 400)


def read_list(words):
    return read_dated_list(PageContent(PAGE, words, [], []))


def test_session_takes_the_date_above_it():
    layout = read_list(create_words("1 Mac\nUst Noh\nUst Omar\n2 Mac\nUst Daud"))

    assert [session.entry.day for session in layout.sessions] == [1, 1, 2]


def test_list_with_dates_below_their_sessions_is_not_read():
    assert read_list(create_words("Ust Noh\n1 Mac\nUst Daud\n2 Mac")) is None


def test_columns_of_dates_are_not_read_as_one_list():
    words = create_words("1 Mac\nUst Noh\n2 Mac\nUst Daud")

    assert read_list([*words, Word("3/3", Box(300, 0, 320, 10))]) is None
