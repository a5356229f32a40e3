"""Seeds the accounts that `dev/demo-accounts.json` lists. Existing accounts stay unchanged."""

import secrets
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo_history import DemoHistory
from quartile.auth.hashing import hash_password
from quartile.auth.models import User
from quartile.auth.schemas import NewCredentials
from quartile.auth.service import create_user
from quartile.config import SERVER_DIRECTORY
from quartile.progress.models import OverallStatRow
from quartile.rank.service import MIN_RANKED_ANSWERS
from quartile.schemas import ApiModel

DEMO_ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "demo-accounts.json"
RANDOM_SEED = 1


class DemoAccounts(ApiModel):
    empty: NewCredentials
    with_history: NewCredentials
    peer_count: int


def load_demo_accounts() -> DemoAccounts:
    return DemoAccounts.model_validate_json(DEMO_ACCOUNTS_PATH.read_text(encoding="utf-8-sig"))


def seed_demo_accounts(session: Session, accounts: DemoAccounts) -> None:
    existing_emails = set(session.scalars(select(User.email)))
    if accounts.empty.email not in existing_emails:
        create_user(session, accounts.empty)
    if accounts.with_history.email not in existing_emails:
        user = create_user(session, accounts.with_history)
        DemoHistory(session, user.id, Random(RANDOM_SEED)).create_records()
    peer_emails = [f"peer-{index}@example.com" for index in range(accounts.peer_count)]
    create_peers(session, [email for email in peer_emails if email not in existing_emails])


def create_peers(session: Session, emails: list[str]) -> None:
    """Create users to rank against. They have only totals, and nobody knows their password."""
    random = Random(RANDOM_SEED)
    password_hash = hash_password(secrets.token_urlsafe())
    peers = [User(email=email, password_hash=password_hash) for email in emails]
    session.add_all(peers)
    session.flush()
    for peer in peers:
        answered = random.randint(MIN_RANKED_ANSWERS, 1500)
        accuracy = random.betavariate(9, 6)
        session.add(
            OverallStatRow(user_id=peer.id, answered=answered, correct=round(answered * accuracy))
        )
