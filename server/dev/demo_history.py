"""Simulates six weeks of study, through the services that store a real device's uploads."""

from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.simulation import build_answer_request, build_session_request
from quartile.account.schemas import Preferences
from quartile.account.service import save_preferences
from quartile.content.models import Question, Subject
from quartile.progress.answers import record_answers
from quartile.progress.favourites import save_favourite
from quartile.progress.sessions import save_test_session

HISTORY_DAYS = 42
# Days without study, as offsets before today. They leave a current streak of six days.
SKIPPED_DAY_OFFSETS = {6, 13, 14, 20, 24, 25, 26, 27, 34, 38}
INITIAL_ACCURACY = 0.54
FINAL_ACCURACY = 0.82
MAX_SUBJECT_OFFSET = 0.17
ACCURACY_PER_DIFFICULTY_LEVEL = 0.08
RETAKE_PROBABILITY = 0.45
ANSWER_INTERVAL = timedelta(minutes=3)
FAVOURITE_COUNT = 14


class DemoHistory:
    def __init__(self, session: Session, user_id: UUID, random: Random) -> None:
        self.session = session
        self.user_id = user_id
        self.random = random
        self.questions = session.scalars(
            select(Question)
            .join(Subject)
            .where(Subject.active, ~Question.retired)
            .order_by(Question.source_id)
        ).all()
        self.accuracy_offsets = {
            subject_id: random.uniform(-MAX_SUBJECT_OFFSET, MAX_SUBJECT_OFFSET)
            for subject_id in sorted({question.subject_id for question in self.questions})
        }

    def create_records(self) -> None:
        if not self.questions:
            return
        missed_ids = {
            question.id
            for day_offset in reversed(range(HISTORY_DAYS))
            if day_offset not in SKIPPED_DAY_OFFSETS
            for question in self._simulate_day(day_offset)
        }
        for question_id in sorted(missed_ids)[:FAVOURITE_COUNT]:
            save_favourite(self.session, self.user_id, question_id, favourite=True)
        exam_date = datetime.now(UTC).date() + timedelta(days=23)
        save_preferences(
            self.session, self.user_id, Preferences(exam_date=exam_date, daily_goal=20)
        )

    def _simulate_day(self, day_offset: int) -> list[Question]:
        """Take a test, and sometimes a retake. Return the questions that the test missed."""
        is_today = day_offset == 0
        accuracy = FINAL_ACCURACY - (FINAL_ACCURACY - INITIAL_ACCURACY) * day_offset / HISTORY_DAYS
        question_count = 12 if is_today else self.random.choice([15, 20, 20, 25, 30])
        questions = self.random.sample(self.questions, min(question_count, len(self.questions)))
        completed_at = datetime.now(UTC) - timedelta(days=day_offset)

        session_id = uuid4()
        missed_questions = self._take_test(session_id, questions, completed_at, accuracy)
        if missed_questions and not is_today and self.random.random() < RETAKE_PROBABILITY:
            completed_at += ANSWER_INTERVAL * (len(missed_questions) + 1)
            self._take_test(uuid4(), missed_questions, completed_at, accuracy, session_id)
        return missed_questions

    def _take_test(
        self,
        session_id: UUID,
        questions: list[Question],
        completed_at: datetime,
        accuracy: float,
        source_session_id: UUID | None = None,
    ) -> list[Question]:
        """Store a completed test and return its missed questions."""
        started_at = completed_at - ANSWER_INTERVAL * len(questions)
        request = build_session_request(questions, started_at, self.random)
        request.status = "completed"
        request.completed_at = completed_at
        request.source_session_id = source_session_id
        request.retake_kind = "missed" if source_session_id else "none"
        save_test_session(self.session, self.user_id, session_id, request)

        missed_questions = [
            question
            for question in questions
            if self.random.random() > self._compute_correct_probability(question, accuracy)
        ]
        answers = [
            build_answer_request(
                session_id,
                question,
                is_correct=question not in missed_questions,
                answered_at=started_at + ANSWER_INTERVAL * (position + 1),
                random=self.random,
            )
            for position, question in enumerate(questions)
        ]
        record_answers(self.session, self.user_id, answers)
        return missed_questions

    def _compute_correct_probability(self, question: Question, accuracy: float) -> float:
        difficulty_offset = ACCURACY_PER_DIFFICULTY_LEVEL * (3 - question.difficulty)
        return accuracy + self.accuracy_offsets[question.subject_id] + difficulty_offset
