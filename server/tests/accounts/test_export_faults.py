import errno
from zipfile import ZipFile

import pytest

from marquee.core.storage import get_exports_directory


def test_full_disk_leaves_no_partial_archive(factory, request_export, run_jobs, monkeypatch):
    def fail_write(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(ZipFile, "writestr", fail_write)
    request_export(factory.create_student())

    with pytest.raises(OSError, match="No space"):
        run_jobs()

    assert list(get_exports_directory().iterdir()) == []
