import pickle
from collections.abc import Iterable, Iterator
from typing import Generic, TypeVar

ItemT = TypeVar("ItemT")


class PickledList(Generic[ItemT]):
    """Holds each item as one `bytes` object, which takes a fraction of the memory of its dicts and strings."""

    def __init__(self, items: Iterable[ItemT] = ()) -> None:
        self._pickles = [pickle.dumps(item) for item in items]

    def __len__(self) -> int:
        return len(self._pickles)

    def __iter__(self) -> Iterator[ItemT]:
        return map(pickle.loads, self._pickles)

    def __getitem__(self, index: int) -> ItemT:
        item: ItemT = pickle.loads(self._pickles[index])
        return item

    def __setitem__(self, index: int, item: ItemT) -> None:
        self._pickles[index] = pickle.dumps(item)

    def append(self, item: ItemT) -> None:
        self._pickles.append(pickle.dumps(item))

    def pop(self) -> ItemT:
        item: ItemT = pickle.loads(self._pickles.pop())
        return item
