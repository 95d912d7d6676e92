"""Child processes for tests and benchmarks. Each one ends with its `with` block."""

import asyncio
import contextlib
import os
import signal
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@contextlib.contextmanager
def start_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in its own process group, and kill that group on exit."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with contextlib.suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


async def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        while process.poll() is None:
            with contextlib.suppress(OSError):
                _, writer = await asyncio.open_connection("127.0.0.1", port)
                writer.close()
                return
            await asyncio.sleep(0.05)
    raise RuntimeError(f"{process.args!r} exited with status {process.returncode}")


@contextlib.asynccontextmanager
async def start_uvicorn(
    factory: str, environment: Mapping[str, str], log_path: Path
) -> AsyncIterator[ServerProcess]:
    """Serve `factory`, a "module:function" that returns an app, in one uvicorn process."""
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", factory, "--factory", "--port", str(port)]
    with start_process(command, environment, log_path) as process:
        await wait_until_listening(process, port)
        yield ServerProcess(process, port)
