"""Orders a day's stops: a travelling-salesman path with time-dependent service times.

The search is population annealing. Each step applies random moves to every order of a population,
simulates all the results as one batch, and resamples the population in favour of low scores.
"""

from functools import cache
from itertools import combinations

import numpy as np

from orlio.planner.simulation import DayProblem, DaySimulator, FloatArray, IndexArray, Timelines

POPULATION_SIZE = 32
MOVES_PER_ORDER = 24
STEPS_PER_STOP = 6
INITIAL_TEMPERATURE = 6.0
FINAL_TEMPERATURE = 0.6
MAX_MOVED_SEGMENT_LENGTH = 3
RANDOM_SEED = 0

# Each penalty exceeds anything that the terms below it can add up to in one day.
MISSED_FIXED_TIME_PENALTY = 1_000_000
AFTER_CLOSING_PENALTY = 10_000


def optimize_order(problem: DayProblem) -> list[int]:
    """Return the best order found, as indexes into `problem.stops`.

    The result depends on `problem` alone, and is the listed order unless it beats that order.
    """
    stop_count = len(problem.stops)
    listed_order = np.arange(stop_count)
    if stop_count < 2:
        return list(range(stop_count))
    simulator = DaySimulator(problem)
    orders = np.stack([listed_order, _anneal_orders(simulator, listed_order)])
    # Preferred times steer the search, but never justify more time in line than the listed order.
    listed_score, best_score = _score_timelines(simulator.simulate_orders(orders))
    return [int(index) for index in orders[int(best_score < listed_score)]]


def _score_timelines(timelines: Timelines) -> FloatArray:
    """Rank by missed fixed times, then by stops after closing, then by queue and walk minutes."""
    return np.asarray(
        MISSED_FIXED_TIME_PENALTY * timelines.is_fixed_time_missed.sum(axis=0)
        + AFTER_CLOSING_PENALTY * timelines.is_after_closing.sum(axis=0)
        + timelines.sum_costs()
    )


def _anneal_orders(simulator: DaySimulator, listed_order: IndexArray) -> IndexArray:
    stop_count = len(listed_order)
    random = np.random.default_rng(RANDOM_SEED)
    moves = _build_moves(stop_count)
    population = random.permuted(np.tile(listed_order, (POPULATION_SIZE, 1)), axis=1)
    population[0] = listed_order
    members = np.arange(POPULATION_SIZE)
    best_order, best_score = listed_order, np.inf

    step_count = STEPS_PER_STOP * stop_count
    for temperature in np.geomspace(INITIAL_TEMPERATURE, FINAL_TEMPERATURE, step_count):
        move_indexes = random.integers(len(moves), size=(POPULATION_SIZE, MOVES_PER_ORDER))
        move_indexes[:, 0] = 0  # The identity move lets an order survive unchanged.
        candidates = population[members[:, None, None], moves[move_indexes]]
        timelines = simulator.simulate_orders(candidates.reshape(-1, stop_count))
        scores = _score_timelines(timelines) + timelines.late_minutes.sum(axis=0)
        if scores.min() < best_score:
            best_order = candidates.reshape(-1, stop_count)[scores.argmin()]
            best_score = scores.min()

        # Subtracting Gumbel noise before argmin samples with probability exp(-score / temperature).
        scores = scores.reshape(move_indexes.shape)
        choices = (scores - random.gumbel(scale=temperature, size=scores.shape)).argmin(axis=1)
        population = candidates[members, choices]
        ranking = scores[members, choices].argsort(kind="stable")
        population[ranking[-1]] = population[ranking[0]]
    return best_order


@cache
def _build_moves(stop_count: int) -> IndexArray:
    """Return each swap, reversal and segment move as a permutation. Row 0 is the identity."""
    identity = tuple(range(stop_count))
    moves = {identity}
    for first, last in combinations(identity, 2):
        head, span, tail = identity[:first], identity[first : last + 1], identity[last + 1 :]
        moves.add((*head, last, *span[1:-1], first, *tail))
        moves.add(head + span[::-1] + tail)
        for length in range(1, MAX_MOVED_SEGMENT_LENGTH + 1):
            moves.add(head + span[length:] + span[:length] + tail)
            moves.add(head + span[-length:] + span[:-length] + tail)
    return np.array(sorted(moves), dtype=np.intp)
