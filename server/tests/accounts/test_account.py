import pytest
from sqlalchemy import select

from quizfern.accounts.service import request_deletion
from quizfern.models import Base
from tests.support.api import Participant, read_error, sign_in
from tests.support.documents import request_job


def dump_tables(client):
    with client.app.state.context.database.begin_read() as session:
        return {table.name: session.execute(select(table)).all() for table in Base.metadata.sorted_tables}


def populate_account(author):
    Participant(author.client, author.publish_quiz()).complete_attempt("Right")
    request_job(author).raise_for_status()


@pytest.fixture
def interrupted_deletion(client, author, quiz):
    """The state after a crash between the deletion request and the purge."""
    request_deletion(client.app.state.context, author.id)


def test_profile_update_leaves_omitted_fields(author):
    author.request("PATCH", "/me", json={"name": " R. Okafor "})
    author.request("PATCH", "/me", json={"organization": "Northfield"})

    profile = author.get_json("/me")

    assert (profile["name"], profile["organization"]) == ("R. Okafor", "Northfield")


def test_organization_appears_on_the_intro(client, author, quiz):
    author.request("PATCH", "/me", json={"organization": "Northfield"})

    assert client.get(f"/api/q/{quiz['shareCode']}").json()["organization"] == "Northfield"


def test_deletion_removes_every_row_of_that_author_only(ai_author, mailer):
    populate_account(ai_author)
    expected_tables = dump_tables(ai_author.client)
    deleted_author = sign_in(ai_author.client, mailer, "leaver@example.com")
    populate_account(deleted_author)

    deleted_author.request("DELETE", "/me")

    assert dump_tables(ai_author.client) == expected_tables


def test_deletion_leaves_no_participant_name_in_any_file(client, author, quiz, tmp_path):
    Participant(client, quiz, "Unmistakable").complete_attempt("Right")

    author.request("DELETE", "/me")

    assert [path.name for path in tmp_path.glob("*.db*") if b"Unmistakable" in path.read_bytes()] == []


def test_deletion_removes_the_uploads_of_that_author_only(author, tmp_path):
    for author_id in (author.id, "other-author"):
        (tmp_path / "uploads" / author_id / "job").mkdir(parents=True)

    author.request("DELETE", "/me")

    assert [path.name for path in (tmp_path / "uploads").iterdir()] == ["other-author"]


@pytest.mark.usefixtures("interrupted_deletion")
def test_token_is_dead_before_the_purge(author):
    assert read_error(author.request("GET", "/me")) == (401, "account_deleted")


@pytest.mark.usefixtures("interrupted_deletion")
def test_link_is_dead_before_the_purge(client, quiz):
    assert read_error(client.get(f"/api/q/{quiz['shareCode']}")) == (404, "quiz_not_found")


@pytest.mark.usefixtures("interrupted_deletion")
def test_signing_in_again_gives_an_empty_account(client, mailer):
    assert sign_in(client, mailer, "teacher@example.com").get_json("/quizzes") == {"items": []}


@pytest.mark.usefixtures("interrupted_deletion")
def test_restart_finishes_the_purge(create_client):
    assert not any(dump_tables(create_client()).values())
