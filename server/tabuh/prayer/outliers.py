"""Detection of times that do not fit the smooth curve of their column."""

from collections.abc import Mapping
from datetime import date

Series = Mapping[date, int]

# No time in Malaysia changes by more than 2 minutes from one day to the next.
MALAYSIA_MAX_STEP_MINUTES = 4
# A mufti's revision shifts a column by a few minutes for the rest of the year.
MAX_REVISION_MINUTES = 10
MIN_REVISION_DAY_COUNT = 28


def split_into_runs(series: Series, max_step: int) -> list[list[date]]:
    """Split the dates wherever the value changes by more than max_step."""
    runs: list[list[date]] = []
    for day in sorted(series):
        if runs and is_continuous(series, runs[-1][-1], day, max_step):
            runs[-1].append(day)
        else:
            runs.append([day])
    return runs


def is_continuous(series: Series, first: date, second: date, max_step: int) -> bool:
    """Each date between first and second allows for a typical day's drift."""
    gap_day_count = abs((second - first).days) - 1
    return abs(series[second] - series[first]) <= max_step * (1 + gap_day_count / 4)


def find_outliers(series: Series, max_step: int) -> set[date]:
    """Return the dates that do not continue from the longest smooth run of series."""
    runs = split_into_runs(series, max_step)
    if not runs:
        return set()
    anchor_index = runs.index(max(runs, key=len))
    later_runs = runs[anchor_index:]
    earlier_runs = [run[::-1] for run in runs[anchor_index::-1]]
    outliers: set[date] = set()
    for anchor, *other_runs in (later_runs, earlier_runs):
        edge = anchor[-1]
        for run in other_runs:
            is_revision = (
                len(run) >= MIN_REVISION_DAY_COUNT
                and abs(series[run[0]] - series[edge]) <= MAX_REVISION_MINUTES
            )
            if is_revision or is_continuous(series, edge, run[0], max_step):
                edge = run[-1]
            else:
                outliers.update(run)
    return outliers


def find_spikes(series: Series, max_step: int) -> set[date]:
    """Return the dates whose value is far from those of two neighbours that agree."""
    days = sorted(series)
    return {
        day
        for previous, day, following in zip(days, days[1:], days[2:], strict=False)
        if is_continuous(series, previous, following, max_step)
        and not is_continuous(series, previous, day, max_step)
        and not is_continuous(series, day, following, max_step)
    }
