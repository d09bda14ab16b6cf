"""Two phones move and edit one card, and go offline at random. No typed value disappears."""

from datetime import timedelta
from itertools import count
from random import Random
from uuid import uuid4

import pytest

from certame.board.models import FINAL_STAGES, STAGES_WITH_REASON, Stage
from certame.core.clock import get_now
from tests.board.queued_moves import get_conflicts
from tests.board_requests import get_card, patch_card, post_move, post_reopen

STEP_COUNT = 40
TYPED_FIELDS = ("bid_value", "awarded_value", "reason")
FIELDS_BY_STAGE = {
    Stage.SUBMITTED: "bid_value",
    Stage.AWARDED: "awarded_value",
    Stage.LOST: "reason",
    Stage.DROPPED: "reason",
}
# Weighted toward the stages that take a value and leave the card movable.
STAGE_CHOICES = [*Stage, *[Stage.SUBMITTED, Stage.DROPPED] * 3]


class Phone:
    """Like the app, queues moves and draws them over its copy. Edits need the server."""

    def __init__(self, client, actor, card, random, numbers):
        self.client, self.actor, self.random, self.numbers = client, actor, random, numbers
        self.card = card
        self.clock_offset = timedelta(hours=random.choice([-24, 0, 3]))
        self.is_online = True
        self.queue = []
        self.refused_moves = []
        self.last_move = None
        self.typed_values = set()

    def get_local_time(self):
        return (get_now() + self.clock_offset).isoformat()

    def create_value(self, field):
        """Return a value that no other step uses."""
        number = next(self.numbers)
        return f"Motivo {number}" if field == "reason" else f"{number}.00"

    def toggle_connection(self):
        self.is_online = not self.is_online

    def move_card(self):
        stage = self.random.choice(
            [stage for stage in STAGE_CHOICES if stage != self.card["stage"]]
        )
        if self.card["stage"] not in FINAL_STAGES:
            field = FIELDS_BY_STAGE.get(stage)
            values = {field: self.create_value(field)} if field else {}
            self.typed_values.update(values.values())
            self.last_move = self.queue_move(stage, values)

    def undo_move(self):
        move = self.last_move
        is_last_move = move and self.card["stage_log"][-1]["id"] == move["id"]
        if is_last_move and self.card["stage"] not in FINAL_STAGES:
            self.queue_move(move["card"]["stage"], {"undoes_move_id": move["id"]})
            self.card |= {field: move["card"][field] for field in TYPED_FIELDS}

    def queue_move(self, stage, values):
        move = values | {"id": str(uuid4()), "to_stage": stage, "card": self.card}
        self.queue.append(move | {"acted_at": self.get_local_time()})
        stage_log = [*self.card["stage_log"], {"id": move["id"]}]
        self.card = self.card | {"reason": None} | values | {"stage": stage, "stage_log": stage_log}
        return move

    def edit_card(self):
        has_reason = self.card["stage"] in STAGES_WITH_REASON
        field = self.random.choice(["bid_value", "reason" if has_reason else "awarded_value"])
        if self.is_online:
            edit = {field: self.create_value(field), "previous": {field: self.card[field]}}
            # The value of a refused edit stays in its open form.
            if patch_card(self.client, self.actor, self.card, **edit).is_success:
                self.typed_values.add(edit[field])

    def reopen_card(self):
        if self.is_online:
            post_reopen(self.client, self.actor, self.card)

    def synchronize_queue(self, loss_rate):
        while self.is_online and self.queue:
            response = post_move(
                self.client, self.actor, sent_at=self.get_local_time(), **self.queue[0]
            )
            assert not response.is_server_error
            if self.random.random() < loss_rate:
                return
            move = self.queue.pop(0)
            if response.is_error:
                self.refused_moves.append(move)
        if self.is_online and self.random.random() >= loss_rate:
            self.card = get_card(self.client, self.actor, self.card)

    def list_unsent_changes(self):
        return self.refused_moves + get_conflicts(self.client, self.actor)


@pytest.fixture(params=range(25), ids="seed{}".format)
def phones(request, client, owner, analyst, old_card, time_machine):
    """Two phones after a random session, with both queues sent."""
    random, numbers = Random(request.param), count(1000)
    second_user = random.choice([owner, analyst, analyst])
    phones = [Phone(client, actor, old_card, random, numbers) for actor in (owner, second_user)]
    steps = [Phone.move_card] * 4 + [
        Phone.edit_card,
        Phone.toggle_connection,
        Phone.reopen_card,
    ] * 2
    for _ in range(STEP_COUNT):
        time_machine.shift(timedelta(minutes=1))
        phone = random.choice(phones)
        random.choice([*steps, Phone.undo_move])(phone)
        phone.synchronize_queue(loss_rate=0.2)
    for phone in random.sample(phones, 2):
        phone.is_online = True
        phone.synchronize_queue(loss_rate=0)
    return phones


def test_every_typed_value_ends_on_the_card_in_its_history_or_in_an_entry(client, owner, phones):
    card = get_card(client, owner, phones[0].card)

    for phone in phones:
        kept_values = {change["new_value"] for change in card["field_changes"]} | {
            holder.get(field)
            for holder in [card, *phone.list_unsent_changes()]
            for field in TYPED_FIELDS
        }
        assert phone.typed_values - kept_values == set()
    for field in TYPED_FIELDS:
        changes = [change for change in card["field_changes"] if change["field"] == field]
        # Each change starts from the result of the previous one, so none went unrecorded.
        assert [None, *(change["new_value"] for change in changes)] == [
            *(change["old_value"] for change in changes),
            card[field],
        ]
