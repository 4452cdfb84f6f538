package com.kithbell.checks

import kotlin.system.exitProcess

private val SUITES =
    mapOf<String, Suite.() -> Unit>(
        "queue" to Suite::eventQueueTests,
        "calls" to Suite::callTests,
        "texts" to Suite::textTests,
        "filter" to Suite::filterTests,
        "fuzz" to Suite::malformedPacketTests,
    )

fun main(arguments: Array<String>) {
    val command = arguments.single()
    if (command == "bridge") return serveBridge()
    val suite = Suite().apply(SUITES.getValue(command))
    println(suite.summary())
    exitProcess(if (suite.failed) 1 else 0)
}
