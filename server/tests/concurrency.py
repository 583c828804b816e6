"""Runs operations in parallel, or in a fixed interleaving."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import text

from marquee.core.database import get_engine, open_transaction

BLOCKED_BACKEND_COUNT = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND :pid = ANY(pg_blocking_pids(pid))"
)


def run_simultaneously(operations):
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))


def run_during_transaction(operation, *, before, after=None):
    """Returns the result of `operation`, which starts while another transaction is open.

    That transaction runs before(session), waits until `operation` ends or blocks on one of its
    locks, runs after(session) and commits.
    """
    with ThreadPoolExecutor(1) as executor:
        with open_transaction() as session, get_engine().connect() as observer:
            before(session)
            session.flush()
            parameters = {"pid": session.scalar(text("SELECT pg_backend_pid()"))}
            future = executor.submit(operation)
            while not future.done() and not observer.scalar(BLOCKED_BACKEND_COUNT, parameters):
                continue
            if after is not None:
                after(session)
        return future.result()
