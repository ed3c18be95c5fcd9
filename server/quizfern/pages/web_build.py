"""Reads the files that `npm run build:web` produces."""

import gzip
import json
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path
from typing import NotRequired, TypedDict

import brotli

MANIFEST_PATH = Path(".vite/manifest.json")
MEDIA_TYPES = {".js": "text/javascript", ".css": "text/css", ".svg": "image/svg+xml", ".png": "image/png"}


class ManifestChunk(TypedDict):
    file: str
    name: str
    isEntry: NotRequired[bool]
    imports: NotRequired[list[str]]
    css: NotRequired[list[str]]


@dataclass(frozen=True)
class EntryAssets:
    script: str
    imported_scripts: list[str]
    stylesheets: list[str]


@dataclass(frozen=True)
class BuildFile:
    media_type: str
    content: bytes
    # Smallest first.
    contents_by_encoding: dict[str, bytes]


@dataclass(frozen=True)
class WebBuild:
    assets_by_entry_name: dict[str, EntryAssets]
    files_by_path: dict[str, BuildFile]


def get_web_build(directory: Path) -> WebBuild:
    """Return the build from memory, reading it again only if its manifest has been rewritten."""
    return load_web_build(directory, (directory / MANIFEST_PATH).stat().st_mtime_ns)


@lru_cache(maxsize=1)
def load_web_build(directory: Path, _manifest_time_ns: int) -> WebBuild:
    manifest: dict[str, ManifestChunk] = json.loads((directory / MANIFEST_PATH).read_bytes())
    return WebBuild(
        assets_by_entry_name={
            chunk["name"]: collect_assets(manifest, chunk)
            for chunk in manifest.values()
            if chunk.get("isEntry")
        },
        files_by_path={
            path.relative_to(directory).as_posix(): read_file(path)
            for path in directory.rglob("*")
            if path.suffix in MEDIA_TYPES
        },
    )


def read_file(path: Path) -> BuildFile:
    content = path.read_bytes()
    return BuildFile(
        MEDIA_TYPES[path.suffix], content, {"br": brotli.compress(content), "gzip": gzip.compress(content)}
    )


def collect_assets(manifest: dict[str, ManifestChunk], chunk: ManifestChunk) -> EntryAssets:
    """Return everything that chunk imports, so that the browser can request it all at once."""
    imports = [collect_assets(manifest, manifest[key]) for key in chunk.get("imports", [])]
    scripts = [path for assets in imports for path in (*assets.imported_scripts, assets.script)]
    stylesheets = [path for assets in imports for path in assets.stylesheets] + chunk.get("css", [])
    return EntryAssets(chunk["file"], list(dict.fromkeys(scripts)), list(dict.fromkeys(stylesheets)))
