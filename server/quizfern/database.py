"""Database engines and transactions. No other module distinguishes SQLite from PostgreSQL."""

import sqlite3
from collections.abc import Callable
from contextlib import AbstractContextManager, closing
from pathlib import Path
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_thread
from pydantic_core import from_json, to_json
from sqlalchemy import URL, Connection, Engine, create_engine, event, make_url
from sqlalchemy.orm import Session, sessionmaker

SQLITE_PRAGMAS = ("busy_timeout=10000", "journal_mode=WAL", "synchronous=FULL", "secure_delete=ON")
SQLITE_READER_POOL_SIZE = 8
POSTGRESQL_POOL_SIZE = 10
ENGINE_OPTIONS = {
    # Keeps answers and codes out of logged errors.
    "hide_parameters": True,
    # Several times faster than the json module.
    "json_serializer": lambda value: to_json(value).decode(),
    "json_deserializer": from_json,
}

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


class Database:
    """An engine for read-only transactions and an engine for transactions that write.

    Open a transaction inside a synchronous endpoint, so that it commits before the response is sent.
    """

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url)
        if url.get_backend_name() == "sqlite":
            # SQLite has one write lock. Writers queue for one connection instead of polling that lock.
            self.writer = create_sqlite_engine(url, pool_size=1, begin_statement="BEGIN IMMEDIATE")
            self.reader = create_sqlite_engine(
                url, pool_size=SQLITE_READER_POOL_SIZE, begin_statement="BEGIN"
            )
            self._writer_threads = CapacityLimiter(1)
        else:
            self.writer = create_postgresql_engine(url, isolation_level="READ COMMITTED")
            self.reader = create_postgresql_engine(url, isolation_level="REPEATABLE READ")
            self._writer_threads = CapacityLimiter(POSTGRESQL_POOL_SIZE)
        self._read_sessions = sessionmaker(self.reader, expire_on_commit=False)
        self._write_sessions = sessionmaker(self.writer, expire_on_commit=False)

    def begin_read(self) -> AbstractContextManager[Session]:
        """Open a session whose queries all see the same snapshot of the database."""
        return self._read_sessions.begin()

    def begin_write(self) -> AbstractContextManager[Session]:
        """Open a session that commits on exit, or rolls back on an exception."""
        return self._write_sessions.begin()

    async def queue_write(self, function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
        """Run function, which opens a write transaction, on one of as many threads as there are writers.

        In the endpoints' thread pool, a burst of writes would occupy every thread and block the readers.
        """
        return await to_thread.run_sync(function, *arguments, limiter=self._writer_threads)

    def truncate_log(self) -> None:
        """Empty SQLite's write-ahead log, which still holds the content of deleted rows."""
        if self.writer.dialect.name == "sqlite":
            with closing(self.writer.raw_connection()) as connection:
                connection.cursor().execute("PRAGMA wal_checkpoint(TRUNCATE)")

    def close(self) -> None:
        self.reader.dispose()
        self.writer.dispose()


def create_migration_engine(database_url: str) -> Engine:
    url = make_url(database_url)
    if url.get_backend_name() == "sqlite":
        # With foreign keys on, Alembic's batch_alter_table deletes the child rows of a rebuilt table.
        return create_sqlite_engine(url, pool_size=1, begin_statement="BEGIN IMMEDIATE", foreign_keys=False)
    return create_postgresql_engine(url, isolation_level="READ COMMITTED")


def create_postgresql_engine(url: URL, isolation_level: str) -> Engine:
    return create_engine(
        url.set(drivername="postgresql+psycopg"),
        isolation_level=isolation_level,
        pool_size=POSTGRESQL_POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        **ENGINE_OPTIONS,
    )


def create_sqlite_engine(url: URL, pool_size: int, begin_statement: str, foreign_keys: bool = True) -> Engine:
    if not url.database:
        raise ValueError(f"DATABASE_URL must name a SQLite file, got {url}")
    Path(url.database).parent.mkdir(parents=True, exist_ok=True)
    engine = create_engine(url, pool_size=pool_size, max_overflow=0, **ENGINE_OPTIONS)

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        # Turn off the driver's implicit BEGIN; begin_transaction issues it.
        connection.isolation_level = None
        for pragma in (*SQLITE_PRAGMAS, f"foreign_keys={int(foreign_keys)}"):
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(begin_statement)

    return engine
