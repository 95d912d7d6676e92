"""An answer under construction."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from orlio.assistant.builtin.translator import Translator, format_park_time
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.schemas import MAX_MESSAGE_LENGTH
from orlio.clock import get_park_date

PARAGRAPH_SEPARATOR = "\n\n"


@dataclass
class Answer:
    translator: Translator
    paragraphs: list[list[str]] = field(default_factory=lambda: [[]])
    notices: list[str] = field(default_factory=list)
    """The sentences that must reach the user unchanged. They also follow a model's answer."""
    cards: list[AttractionState] = field(default_factory=list)
    needs_waits: bool = False
    quotes_client: bool = False
    """The text contains something that the client sent."""

    def add_text(self, text: str, *, is_notice: bool = False) -> None:
        self.paragraphs[-1].append(text)
        if is_notice:
            self.notices.append(text)

    def add_sentence(self, key: str, **values: object) -> None:
        self.add_text(self.translator.translate(key, **values))

    def add_notice(self, key: str, **values: object) -> None:
        self.add_text(self.translator.translate(key, **values), is_notice=True)

    def add_cards(self, states: Iterable[AttractionState]) -> None:
        """Add a card for each of `states` that can be offered.

        This also applies to a ride that the question names, since the name may have been misread.
        """
        self.cards += [state for state in states if state.can_be_offered]

    def add_other_options(self, names: list[str]) -> None:
        if names:
            key = "other_option" if len(names) == 1 else "other_options"
            self.add_sentence(key, names=self.translator.format_list(names))

    def start_paragraph(self) -> None:
        self.paragraphs.append([])

    def add_wait_availability(self, facts: Facts) -> None:
        """Say so if the park is closed or its waits are missing."""
        if self.needs_waits:
            return
        self.needs_waits = True
        if facts.is_park_closed:
            self.add_park_closure(facts)
        elif not facts.has_current_waits:
            self.add_notice("waits_unavailable")

    def add_park_closure(self, facts: Facts) -> None:
        opens_at = facts.waits.opens_at
        if opens_at is None:
            self.add_notice("park_closed", park=facts.park.name)
            return
        day = self.translator.format_day(get_park_date(opens_at), facts.now.date())
        time = format_park_time(opens_at)
        self.add_notice("park_closed_until", park=facts.park.name, day=day, time=time)

    def add_wait(self, facts: Facts, state: AttractionState) -> None:
        """State the current wait of the attraction that the last sentence named, if it has one."""
        if state.wait_minutes is not None and facts.waits.as_of:
            time = format_park_time(facts.waits.as_of)
            self.add_sentence("wait_now", minutes=state.wait_minutes, time=time)

    def render_text(self, max_length: int = MAX_MESSAGE_LENGTH) -> str:
        """Return the text, without the last paragraphs if it would exceed `max_length`."""
        paragraphs = [self.translator.join_sentences(row) for row in self.paragraphs if row]
        while paragraphs and len(PARAGRAPH_SEPARATOR.join(paragraphs)) > max_length:
            paragraphs.pop()
        return PARAGRAPH_SEPARATOR.join(paragraphs)
