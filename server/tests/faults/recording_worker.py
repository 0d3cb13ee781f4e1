"""A worker entry whose pushes go to the file `PUSH_LOG_PATH`, one body a line."""

import asyncio
import os
from dataclasses import replace
from pathlib import Path

from denkas.database import create_unpooled_engine
from denkas.worker import create_worker
from dev.runtime import DevelopmentSettings, create_development_runtime
from dev.senders import CodeInbox


def append_line(line):
    with Path(os.environ["PUSH_LOG_PATH"]).open("a") as file:
        file.write(f"{line}\n")


class FilePushSender:
    async def send(self, token, title, body, data):
        if body == os.environ.get("BLOCKING_PUSH_BODY"):
            await asyncio.Event().wait()
        append_line(body)


runtime = create_development_runtime(DevelopmentSettings(), create_unpooled_engine, CodeInbox())
app = create_worker(replace(runtime, push_sender=FilePushSender()))
