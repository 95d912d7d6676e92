"""The table of job runs."""

from datetime import datetime

from sqlmodel import Field, SQLModel


class JobRun(SQLModel, table=True):
    """The start time of a job's last successful run."""

    __tablename__ = "job_run"

    name: str = Field(primary_key=True)
    started_at: datetime
