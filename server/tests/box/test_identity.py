import os

from tabuh.box.identity import load_identity
from tests.support.concurrency import run_concurrently


def test_identity_survives_a_restart(tmp_path):
    assert load_identity(tmp_path) == load_identity(tmp_path)


def test_each_box_has_its_own_identity(tmp_path):
    assert load_identity(tmp_path / "a").fingerprint != load_identity(tmp_path / "b").fingerprint


def test_simultaneous_first_starts_agree(tmp_path):
    identities = run_concurrently(*[lambda: load_identity(tmp_path)] * 4)

    assert len(set(identities)) == 1


def test_identity_is_private_to_its_owner(tmp_path):
    assert load_identity(tmp_path).private_key_path.parent.stat().st_mode & 0o077 == 0


def test_identity_and_the_directories_that_name_it_are_synced_to_disk(tmp_path, monkeypatch):
    synced_inodes = set()
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.add(os.fstat(descriptor).st_ino)
    )

    load_identity(tmp_path)

    assert synced_inodes == {path.stat().st_ino for path in [tmp_path, *tmp_path.rglob("*")]}
