package com.kithbell.checks

import com.kithbell.core.events.EventQueue
import com.kithbell.core.events.Outcome

private class WatchedQueue(
    capacity: Int = 10,
) {
    val clock = ManualScheduler()
    val queue = EventQueue<String>(clock, capacity)
    val heard = mutableListOf<Pair<String, Long>>()
    val outcomes = mutableListOf<Pair<String, Outcome>>()
    private val ids = mutableMapOf<String, Int>()

    fun submit(event: String) = queue.submit(event, 4_000) { outcomes += event to it }

    fun answer(
        event: String,
        action: String,
    ) = queue.answer(ids.getValue(event), action)

    fun listen() =
        queue.listen { id, event, timeLeftMs ->
            ids[event] = id
            heard += event to timeLeftMs
        }
}

fun Suite.eventQueueTests() {
    fun case(
        name: String,
        body: WatchedQueue.() -> Unit,
    ) = test(name) { WatchedQueue().body() }

    case("events wait out a cold start, and arrive in order with the time that is left") {
        submit("call")
        clock.advance(1_000)
        submit("text")
        clock.advance(1_500)
        listen()
        assertEquals(listOf("call" to 1_250L, "text" to 2_250L), heard)
    }
    case("answers find their events in any order, and leave no timer") {
        listen()
        submit("first")
        submit("second")
        answer("second", "block")
        answer("first", "allow")
        answer("first", "block")
        assertEquals(listOf("second" to Outcome.Answered("block"), "first" to Outcome.Answered("allow")), outcomes)
        assertEquals(0, clock.pendingTimers)
    }
    case("silence ends at the deadline, and a late answer changes nothing") {
        listen()
        submit("call")
        clock.advance(3_999)
        assertEquals(0, outcomes.size)
        clock.advance(1)
        answer("call", "block")
        assertEquals(listOf("call" to Outcome.Unanswered), outcomes)
    }
    case("an event is not handed over when no answer could come back in time") {
        submit("call")
        clock.advance(3_900)
        listen()
        clock.advance(100)
        assertEquals(0, heard.size)
        assertEquals(listOf("call" to Outcome.Undelivered), outcomes)
    }
    case("an undelivered event can be queued again from its outcome") {
        queue.submit("call", 100) { submit("settled call") }
        clock.advance(100)
        listen()
        assertEquals(listOf("settled call"), heard.map { it.first })
    }
    case("a new listener hears only what the last one did not") {
        listen()
        submit("before")
        queue.listen(null)
        submit("between")
        listen()
        assertEquals(listOf("before", "between"), heard.map { it.first })
    }
    case("a full queue gives up its oldest event") {
        repeat(11) { submit("text $it") }
        listen()
        assertEquals(listOf("text 0" to Outcome.Undelivered), outcomes)
        assertEquals(10, heard.size)
    }
}
