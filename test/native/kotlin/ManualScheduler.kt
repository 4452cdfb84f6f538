package com.kithbell.checks

import com.kithbell.core.events.Scheduler

class ManualScheduler : Scheduler {
    private class Timer(
        val at: Long,
        val task: () -> Unit,
    )

    private val timers = mutableListOf<Timer>()
    private var time = 0L

    val pendingTimers: Int get() = timers.size

    override fun now(): Long = time

    override fun after(
        delayMs: Long,
        task: () -> Unit,
    ): () -> Unit {
        val timer = Timer(time + delayMs, task)
        timers += timer
        return { timers.remove(timer) }
    }

    fun advance(durationMs: Long) {
        val end = time + durationMs
        while (true) {
            val next = timers.filter { it.at <= end }.minByOrNull { it.at } ?: break
            timers.remove(next)
            time = next.at
            next.task()
        }
        time = end
    }
}
